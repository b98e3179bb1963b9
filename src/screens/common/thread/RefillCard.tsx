import type { Refill, RefillInput } from '@andante/contract/refills';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import Pill from 'lucide-react-native/icons/pill';
import { StyleSheet } from 'react-native';
import { IconTile } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Note } from '../../../components/Note';
import { Text } from '../../../components/Text';
import { TOUCH_TARGET } from '../../../styles/spacing';
import { Photo } from './Photo';
import { RefillSteps } from './RefillSteps';

/** The label's photo if there is one, and otherwise a pill. */
export const RefillTile = ({
  drugLabelRef,
}: {
  drugLabelRef?: string | null;
}) =>
  drugLabelRef ? (
    <Photo
      photoId={drugLabelRef}
      label="Photo of the label"
      width={TOUCH_TARGET}
      height={TOUCH_TARGET}
    />
  ) : (
    <IconTile icon={Pill} />
  );

/** What the provider decided. Draws nothing until they have. */
export const RefillOutcome = ({ refill }: { refill: Partial<Refill> }) => {
  const name = refill.provider?.shortName;

  if (refill.status === 'declined') {
    return (
      <Note
        icon={ArrowRight}
        tint="accent"
        title={name ? `Next step, from ${name}` : 'Next step'}
      >
        {refill.note}
      </Note>
    );
  }
  return (
    refill.status === 'approved' && (
      <Note icon={Check} tint="success" title={`Approved by ${name}`}>
        {refill.note ?? 'Ask the pharmacy when it will be ready.'}
      </Note>
    )
  );
};

/** A refill in a bubble. One that is still in the outbox has only what was typed. */
export const RefillCard = ({
  refill,
}: {
  refill: RefillInput & Partial<Refill>;
}) => (
  <Column gap={10} style={styles.card}>
    <Row gap={10}>
      <RefillTile drugLabelRef={refill.drugLabelRef} />
      <Column fill>
        <Text variant="strong">Refill: {refill.medicationName}</Text>
        <Text color="muted">{refill.pharmacy}</Text>
      </Column>
    </Row>
    <RefillSteps refill={refill} />
    <RefillOutcome refill={refill} />
  </Column>
);

const styles = StyleSheet.create({ card: { paddingTop: 4 } });
