import type { ReactNode } from 'react';
import { Text as NativeText, View } from 'react-native';
import Hyperlink from 'react-native-hyperlink';
import { ErrorNote } from '../../../components/Note';
import { useOpenUrl } from '../../../shared/hooks/useOpenUrl';
import type { ColorName } from '../../../styles/colors';
import { MAX_TEXT_SCALE, textStyles } from '../../../styles/fonts';
import { radii } from '../../../styles/spacing';
import { themedStyles, useTheme } from '../../../styles/theme';

const MAX_WIDTH = 312;
const TAIL_RADIUS = 6;
const PADDING = 12;
const PHOTO_INSET = 4;
export const PHOTO_SIZE = { width: 232, height: 156 };

type BubbleLook = 'plain' | 'filled' | 'queued' | 'failed';

const INKS: Record<BubbleLook, ColorName> = {
  plain: 'ink',
  filled: 'onPrimary',
  queued: 'primaryInk',
  failed: 'ink',
};

// Hyperlink looks for React Native's own Text among its children.
const LinkedText = ({ text, color }: { text: string; color: ColorName }) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const { openUrl, failure } = useOpenUrl();

  return (
    <>
      <Hyperlink
        linkStyle={styles.link}
        injectViewProps={() => ({ role: 'link' })}
        onPress={openUrl}
      >
        <NativeText
          selectable
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={[textStyles.reading, { color: colors[color] }]}
        >
          {text}
        </NativeText>
      </Hyperlink>
      <ErrorNote error={failure} />
    </>
  );
};

interface Props {
  look: BubbleLook;
  /** The reader's side of the thread is on the right. */
  isOwnSide: boolean;
  /** Takes the full width of a bubble, for a card. */
  wide?: boolean;
  /** Drawn at PHOTO_SIZE. */
  photo?: ReactNode;
  text: string;
  children?: ReactNode;
}

export const Bubble = ({
  look,
  isOwnSide,
  wide,
  photo,
  text,
  children,
}: Props) => {
  const styles = useStyles();

  return (
    <View style={isOwnSide ? styles.rightLane : styles.leftLane}>
      <View
        style={[
          styles.bubble,
          styles[look],
          isOwnSide ? styles.rightTail : styles.leftTail,
          photo ? styles.aroundPhoto : null,
          wide && styles.wide,
        ]}
      >
        {photo ? <View style={styles.photo}>{photo}</View> : null}
        {text ? <LinkedText text={text} color={INKS[look]} /> : null}
        {children}
      </View>
    </View>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  leftLane: { alignItems: 'flex-start', paddingRight: 24 },
  rightLane: { alignItems: 'flex-end', paddingLeft: 24 },
  bubble: {
    maxWidth: MAX_WIDTH,
    paddingHorizontal: PADDING,
    paddingVertical: 8,
    gap: 4,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  wide: { width: '100%' },
  aroundPhoto: { width: PHOTO_SIZE.width + 2 * (PHOTO_INSET + 1) },
  leftTail: { borderBottomLeftRadius: TAIL_RADIUS },
  rightTail: { borderBottomRightRadius: TAIL_RADIUS },
  plain: { backgroundColor: colors.card, borderColor: colors.line },
  filled: { backgroundColor: colors.primary, borderColor: colors.primary },
  queued: {
    backgroundColor: colors.primarySoft,
    borderColor: colors.primary,
    borderStyle: 'dashed',
  },
  failed: { backgroundColor: colors.card, borderColor: colors.danger },
  photo: { marginHorizontal: PHOTO_INSET - PADDING, marginTop: -PHOTO_INSET },
  link: { textDecorationLine: 'underline' },
}));
