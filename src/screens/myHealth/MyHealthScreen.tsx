import { HillHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export const MyHealthScreen = () => (
  <Screen hero={<HillHeader title="MyHealth" />} />
);
