import { HillHeader } from '../../../components/Header';
import { Screen } from '../../../components/Screen';

export const InboxScreen = () => <Screen hero={<HillHeader title="Inbox" />} />;
