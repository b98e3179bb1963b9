import { View } from 'react-native';
import {
  mood1Art,
  mood2Art,
  mood3Art,
  mood4Art,
  mood5Art,
} from '../../assets/art/moods';
import { arch } from '../../styles/spacing';
import { themedStyles } from '../../styles/theme';
import { Art } from '../Art';

const SUNRISE = [mood1Art, mood2Art, mood3Art, mood4Art, mood5Art];

export const MoodArt = ({ mood, size }: { mood: number; size: number }) => (
  <Art
    art={SUNRISE[Math.round(mood) - 1]}
    width={size}
    height={size}
    color="primary"
  />
);

export const MoodArch = ({ mood }: { mood: number }) => (
  <View style={useStyles().arch}>
    <MoodArt mood={mood} size={34} />
  </View>
);

const useStyles = themedStyles(({ colors }) => ({
  arch: {
    ...arch(44),
    width: 44,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentSoft,
  },
}));
