import { StyleSheet, View } from 'react-native';
import type { Tint } from '../styles/colors';
import { radii } from '../styles/spacing';
import { lightTheme, useTheme } from '../styles/theme';
import { initialsOf } from '../utils/words';
import { Text } from './Text';

const TINTS: Tint[] = [
  'gynecology',
  'violet',
  'healthy_living',
  'sky',
  'gold',
  'rose',
];

const tintFor = (initials: string) =>
  TINTS[
    Array.from(initials).reduce(
      (sum, letter) => sum + letter.charCodeAt(0),
      0,
    ) % TINTS.length
  ];

interface Props {
  name: string;
  size?: number;
  tint?: Tint;
  /** Stays light in both themes. */
  onBand?: boolean;
}

export const Avatar = ({ name, size = 44, tint, onBand }: Props) => {
  const theme = useTheme();
  const initials = initialsOf(name);
  const { soft, ink } = (onBand ? lightTheme : theme).tints[
    tint ?? tintFor(initials)
  ];

  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: soft },
      ]}
    >
      <Text
        variant="label"
        allowFontScaling={false}
        style={{ color: ink, fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {initials}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  circle: {
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
