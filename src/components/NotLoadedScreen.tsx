import { Header } from './Header';
import { NotLoaded, type Progress } from './QueryState';
import { Screen } from './Screen';

interface Props {
  title: string;
  closes?: boolean;
  query: Progress;
}

/** Stands in for a whole screen that can't be drawn without its data. */
export const NotLoadedScreen = ({ query, ...header }: Props) => (
  <Screen header={<Header {...header} />}>
    <NotLoaded query={query} />
  </Screen>
);
