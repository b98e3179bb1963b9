import { HillHeader } from '../../../components/Header';
import { Screen } from '../../../components/Screen';

export const ScheduleScreen = () => (
  <Screen hero={<HillHeader title="Schedule" />} />
);
