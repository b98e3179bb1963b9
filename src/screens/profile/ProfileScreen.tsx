import { HillHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export const ProfileScreen = () => (
  <Screen hero={<HillHeader title="Profile" />} />
);
