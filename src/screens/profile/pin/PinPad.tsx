import Delete from 'lucide-react-native/icons/delete';
import { type ReactNode, useState } from 'react';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { PIN_LENGTH } from '../../../shared/pin/pinLock';
import { GUTTER, radii } from '../../../styles/spacing';
import { themedStyles } from '../../../styles/theme';

const DIGITS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '0'];
const KEY_WIDTH = 84;
const KEY_GAP = 12;
const NOT_STORED = 'Your phone’s secure storage didn’t answer. Try again.';

interface Props {
  title: string;
  message: string;
  /** Gives what is wrong with the PIN, or null. */
  onEnter(pin: string): Promise<string | null>;
  /** Under the keys. */
  children?: ReactNode;
}

/** Keys of our own, so that no keyboard sees or remembers the PIN. */
export const PinPad = ({ title, message, onEnter, children }: Props) => {
  const styles = useStyles();
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<string | null>(null);
  const isChecking = typed.length === PIN_LENGTH;

  const add = async (digit: string) => {
    const pin = typed + digit;
    setTyped(pin);
    if (pin.length < PIN_LENGTH) {
      return;
    }

    const refusal = await onEnter(pin).catch(() => NOT_STORED);
    setProblem(refusal);
    setTyped('');
    if (refusal) {
      AccessibilityInfo.announceForAccessibility(refusal);
    }
  };

  return (
    <ScrollView contentContainerStyle={styles.pad}>
      <Column gap={4}>
        <Text variant="title" centered>
          {title}
        </Text>
        <Text
          color={problem ? 'danger' : 'muted'}
          centered
          style={styles.message}
        >
          {problem ?? message}
        </Text>
        <Row
          accessible
          aria-label={`${typed.length} of ${PIN_LENGTH} digits entered`}
          gap={18}
          justify="center"
        >
          {Array.from({ length: PIN_LENGTH }, (_, place) => (
            <View
              key={place}
              style={[styles.dot, place < typed.length && styles.filled]}
            />
          ))}
        </Row>
      </Column>
      <Row gap={KEY_GAP} justify="flex-end" wrap style={styles.keys}>
        {DIGITS.map(digit => (
          <Touchable
            key={digit}
            disabled={isChecking}
            onPress={() => add(digit)}
            style={[styles.key, styles.digit]}
          >
            <Text variant="title" role={undefined}>
              {digit}
            </Text>
          </Touchable>
        ))}
        <Touchable
          aria-label="Erase last digit"
          disabled={isChecking}
          onPress={() => setTyped(typed.slice(0, -1))}
          style={styles.key}
        >
          <Icon icon={Delete} size={26} />
        </Touchable>
      </Row>
      {children}
    </ScrollView>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  pad: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    gap: 16,
    padding: GUTTER,
  },
  // Two lines, so that the keys stay put when a problem appears.
  message: { minHeight: 42, marginBottom: 10 },
  dot: {
    width: 16,
    height: 16,
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  filled: { backgroundColor: colors.primary, borderColor: colors.primary },
  // The spare point keeps three keys in a row when widths are rounded to pixels.
  keys: { alignSelf: 'center', width: 3 * KEY_WIDTH + 2 * KEY_GAP + 1 },
  key: { width: KEY_WIDTH, height: 60, alignItems: 'center' },
  digit: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));
