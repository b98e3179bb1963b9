import { useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { MAX_TEXT_SCALE } from '../../styles/fonts';
import { useTheme } from '../../styles/theme';
import { formatCount } from '../../utils/words';
import { Icon, type IconShape } from '../Icon';
import { Field, type FieldProps, useFieldStyles } from './Field';

export interface TextFieldProps
  extends
    FieldProps,
    Omit<TextInputProps, 'style' | 'multiline' | 'maxLength'> {
  icon?: IconShape;
  /** Makes it a box of at least this many lines. */
  lines?: number;
  /** Shows a counter. Text past the limit is kept and refused, never cut off. */
  limit?: number;
}

export const TextField = ({
  label,
  note,
  hint,
  error,
  icon,
  lines,
  limit,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) => {
  const styles = useFieldStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const counter =
    limit && `${formatCount(input.value?.length ?? 0)}/${formatCount(limit)}`;

  return (
    <Field
      label={label}
      note={[note, counter].filter(Boolean).join(' · ')}
      hint={hint}
      error={error}
    >
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          error ? styles.invalid : null,
        ]}
      >
        {icon && <Icon icon={icon} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          multiline={lines !== undefined}
          // A box grows with its text. If it could scroll, iOS wouldn't scroll the screen to follow the caret.
          scrollEnabled={lines === undefined}
          style={[
            styles.input,
            lines !== undefined && [
              styles.multiline,
              { minHeight: lines * styles.multiline.lineHeight + 24 },
            ],
          ]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
      </View>
    </Field>
  );
};
