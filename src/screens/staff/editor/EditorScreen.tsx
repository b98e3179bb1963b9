import { HillHeader } from '../../../components/Header';
import { Screen } from '../../../components/Screen';

export const EditorScreen = () => (
  <Screen hero={<HillHeader title="Editor" />} />
);
