import { useIsShortPhone } from '../shared/hooks/useIsShortPhone';
import { Art } from './Art';

/** The drawing above a message. On a short phone it is smaller, so that the buttons below stay in view. */
export const SceneArt = ({ art }: { art: string }) => (
  <Art art={art} width={250} height={useIsShortPhone() ? 112 : 179} />
);
