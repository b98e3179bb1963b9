import { HillHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export const ChatScreen = () => <Screen hero={<HillHeader title="Chat" />} />;
