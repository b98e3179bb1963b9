import { HillHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export const VisitsScreen = () => (
  <Screen hero={<HillHeader title="Visits" />} />
);
