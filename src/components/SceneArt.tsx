import { useWindowDimensions } from 'react-native';
import { Art } from './Art';

const TALL_PHONE = 700;

/** The drawing above a message. On a short phone it is smaller, so that the buttons below stay in view. */
export const SceneArt = ({ art }: { art: string }) => {
  const { height } = useWindowDimensions();

  return <Art art={art} width={250} height={height < TALL_PHONE ? 112 : 179} />;
};
