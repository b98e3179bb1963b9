import type { QueuedRefill } from '@andante/contract/refills';
import { Allergies } from '../../../components/Allergies';
import { Avatar } from '../../../components/Avatar';
import { Button, ButtonRow } from '../../../components/Button';
import { Card, Divider } from '../../../components/Card';
import { Column, Row, SplitRow } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { formatFullDay } from '../../../utils/dates';
import { RefillOutcome, RefillTile } from '../../common/thread/RefillCard';
import { WaitTag } from '../inbox/WaitTag';
import type { Decision } from './DecisionSheet';

interface Props {
  refill: QueuedRefill;
  onDecide(decision: Decision): void;
}

/** A refill with all that its prescriber needs to decide it. */
export const QueueCard = ({ refill, onDecide }: Props) => {
  const isUndecided = refill.status === 'sent_to_provider';

  return (
    <Card>
      <Row gap={12}>
        <Avatar name={refill.memberName} size={40} />
        <Column fill>
          <SplitRow end={isUndecided && <WaitTag since={refill.createdAt} />}>
            <Text variant="label">{refill.memberName}</Text>
          </SplitRow>
          <Text color="muted">Born {formatFullDay(refill.dateOfBirth)}</Text>
        </Column>
      </Row>
      <Divider />
      <Row gap={12}>
        <RefillTile drugLabelRef={refill.drugLabelRef} />
        <Column fill>
          <Text variant="label">{refill.medicationName}</Text>
          <Text color="muted">{refill.pharmacy}</Text>
        </Column>
      </Row>
      {refill.allergies && <Allergies allergies={refill.allergies} />}
      {isUndecided && (
        <ButtonRow>
          <Button
            title="Decline"
            variant="outline"
            compact
            fill
            onPress={() => onDecide({ refill, status: 'declined' })}
          />
          <Button
            title="Approve"
            compact
            fill
            onPress={() => onDecide({ refill, status: 'approved' })}
          />
        </ButtonRow>
      )}
      <RefillOutcome refill={refill} />
    </Card>
  );
};
