import type { Refill, RefillStatus } from '@andante/contract/refills';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { SMALL_BOX_SCALE } from '../../../styles/fonts';
import { radii } from '../../../styles/spacing';
import { themedStyles } from '../../../styles/theme';

const STEP_NAMES: Record<RefillStatus, string> = {
  new: 'Received',
  sent_to_provider: 'Sent to provider',
  approved: 'Approved',
  declined: 'Declined',
};

const stepsOf = ({ status, provider }: Partial<Refill>): RefillStatus[] => {
  if (status !== 'declined') {
    return ['new', 'sent_to_provider', 'approved'];
  }
  // One that a coordinator closed is with no provider.
  return provider ? ['new', 'sent_to_provider', status] : ['new', status];
};

/** How far a refill has come. Without a status, no step has been reached. */
export const RefillSteps = ({ refill = {} }: { refill?: Partial<Refill> }) => {
  const styles = useStyles();
  const { status } = refill;
  const steps = stepsOf(refill);
  const reached = steps.findIndex(step => step === status);
  const currentInk = status === 'declined' ? 'danger' : 'primaryInk';

  const lineTo = (index: number) => [
    styles.line,
    index <= reached && styles.lineDone,
    (index === 0 || index === steps.length) && styles.noLine,
  ];

  return (
    <Row
      accessible
      aria-label={status && `Refill status: ${STEP_NAMES[status]}`}
      gap={0}
      align="flex-start"
    >
      {steps.map((step, index) => (
        <Column key={step} gap={2} style={styles.step}>
          <Row gap={0}>
            <View style={lineTo(index)} />
            <View
              style={[
                styles.dot,
                index <= reached && styles.dotDone,
                step === 'declined' && styles.dotDeclined,
              ]}
            >
              {index <= reached && (
                <Icon
                  icon={step === 'declined' ? X : Check}
                  size={12}
                  color="onPrimary"
                />
              )}
            </View>
            <View style={lineTo(index + 1)} />
          </Row>
          <Text
            centered
            variant={index === reached ? 'captionStrong' : 'caption'}
            color={index === reached ? currentInk : 'muted'}
            maxFontSizeMultiplier={SMALL_BOX_SCALE}
          >
            {STEP_NAMES[step]}
          </Text>
        </Column>
      ))}
    </Row>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  step: { flexGrow: 1, flexShrink: 1 },
  line: { flex: 1, height: 2, backgroundColor: colors.line },
  lineDone: { backgroundColor: colors.primary },
  noLine: { opacity: 0 },
  dot: {
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  dotDone: { backgroundColor: colors.primary, borderColor: colors.primary },
  dotDeclined: { backgroundColor: colors.danger, borderColor: colors.danger },
}));
