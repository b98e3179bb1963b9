import { HillHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export const CommunityScreen = () => (
  <Screen hero={<HillHeader title="Community" />} />
);
