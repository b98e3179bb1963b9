import { TextInput, type TextInputProps, View } from 'react-native';
import { fonts, MAX_TEXT_SCALE } from '../../styles/fonts';
import { TOUCH_TARGET } from '../../styles/spacing';
import { themedStyles, useTheme } from '../../styles/theme';

/** The round box beside a Send button. It grows to a few lines, then scrolls. */
export const MessageInput = (
  props: Omit<TextInputProps, 'style' | 'multiline'>,
) => {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={styles.field}>
      <TextInput
        multiline
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        style={styles.input}
        {...props}
      />
    </View>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  field: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  input: {
    minHeight: TOUCH_TARGET,
    maxHeight: 132,
    paddingVertical: 12,
    paddingHorizontal: 16,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.ink,
  },
}));
