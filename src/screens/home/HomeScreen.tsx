import { HillHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export const HomeScreen = () => <Screen hero={<HillHeader title="Home" />} />;
