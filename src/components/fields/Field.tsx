import type { ReactNode } from 'react';
import { fonts } from '../../styles/fonts';
import { CONTROL_HEIGHT, radii, TOUCH_TARGET } from '../../styles/spacing';
import { themedStyles } from '../../styles/theme';
import { AnnouncedText } from '../AnnouncedText';
import { Column, SplitRow } from '../Layout';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  /** At the end of the label's line, such as "Optional". */
  note?: string;
  hint?: string;
  error?: string;
}

/** A label above a control, and its error or hint below. */
export const Field = ({
  label,
  note,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }) => (
  <Column gap={6}>
    <SplitRow
      end={
        note ? (
          <Text variant="caption" color="muted">
            {note}
          </Text>
        ) : null
      }
    >
      <Text variant="strong">{label}</Text>
    </SplitRow>
    {children}
    {error ? (
      <AnnouncedText role="alert" color="danger">
        {error}
      </AnnouncedText>
    ) : null}
    {hint && !error ? <Text color="muted">{hint}</Text> : null}
  </Column>
);

export const useFieldStyles = themedStyles(({ colors }) => ({
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.primary,
    boxShadow: `inset 0 0 0 1px ${colors.primary}`,
  },
  invalid: {
    borderColor: colors.danger,
    boxShadow: `inset 0 0 0 1px ${colors.danger}`,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingVertical: 12,
    paddingHorizontal: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.ink,
  },
  multiline: { lineHeight: 23, textAlignVertical: 'top' },
}));
