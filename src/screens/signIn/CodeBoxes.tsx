import { CODE_LENGTH } from '@andante/contract/auth';
import { StyleSheet, TextInput, View } from 'react-native';
import { AnnouncedText } from '../../components/AnnouncedText';
import { useFieldStyles } from '../../components/fields/Field';
import { useFormField } from '../../components/fields/FormFields';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { SMALL_BOX_SCALE } from '../../styles/fonts';

/** One real field under six drawn boxes, so that pasting and autofill work. */
export const CodeBoxes = () => {
  const fieldStyles = useFieldStyles();
  const { value, onChange, error } = useFormField<string>('code');

  return (
    <Column gap={8}>
      <View>
        <Row aria-hidden justify="center">
          {Array.from({ length: CODE_LENGTH }, (_, place) => (
            <View
              key={place}
              style={[
                fieldStyles.box,
                styles.box,
                place === value.length && fieldStyles.focused,
                error ? fieldStyles.invalid : null,
              ]}
            >
              <Text
                variant="label"
                maxFontSizeMultiplier={SMALL_BOX_SCALE}
                style={styles.digit}
              >
                {value[place]}
              </Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label="6-digit code"
          value={value}
          onChangeText={typed =>
            onChange(typed.replace(/\D/g, '').slice(0, CODE_LENGTH))
          }
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          selectionColor="transparent"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {error ? (
        <AnnouncedText role="alert" color="danger" centered>
          {error}
        </AnnouncedText>
      ) : null}
    </Column>
  );
};

const styles = StyleSheet.create({
  box: {
    flex: 1,
    maxWidth: 50,
    minHeight: 62,
    paddingHorizontal: 0,
    justifyContent: 'center',
  },
  digit: { fontSize: 26, lineHeight: 32 },
  // iOS sends no touches to a view that is fully clear.
  input: { opacity: 0.02, color: 'transparent' },
});
