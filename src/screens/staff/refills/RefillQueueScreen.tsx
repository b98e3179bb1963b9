import type { QueuedRefill, RefillStatus } from '@andante/contract/refills';
import { useState } from 'react';
import { emptyAllClearArt } from '../../../assets/art/scenes';
import { Allergies } from '../../../components/Allergies';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card, Divider } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { Column, Row } from '../../../components/Layout';
import { ListScreen } from '../../../components/ListScreen';
import { type Option, UnderlineTabs } from '../../../components/Tabs';
import { Text } from '../../../components/Text';
import { useReadNotices } from '../../../network/notices';
import { itemsOf } from '../../../network/queryClient';
import { useRefillQueue } from '../../../network/refills';
import { formatFullDay } from '../../../utils/dates';
import { RefillOutcome, RefillTile } from '../../common/thread/RefillCard';
import { WaitTag } from '../inbox/WaitTag';
import { type Decision, DecisionSheet } from './DecisionSheet';

const TABS: Option<RefillStatus>[] = [
  { value: 'sent_to_provider', label: 'To decide' },
  { value: 'approved', label: 'Approved' },
  { value: 'declined', label: 'Declined' },
];

const QueueCard = ({
  refill,
  onDecide,
}: {
  refill: QueuedRefill;
  onDecide(decision: Decision): void;
}) => {
  const isUndecided = refill.status === 'sent_to_provider';

  return (
    <Card>
      <Row gap={12}>
        <Avatar name={refill.memberName} size={40} />
        <Column fill>
          <Text variant="label">{refill.memberName}</Text>
          <Text color="muted">Born {formatFullDay(refill.dateOfBirth)}</Text>
        </Column>
        {isUndecided && <WaitTag since={refill.createdAt} />}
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
        <Row>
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
        </Row>
      )}
      <RefillOutcome refill={refill} />
    </Card>
  );
};

export const RefillQueueScreen = () => {
  const [status, setStatus] = useState<RefillStatus>('sent_to_provider');
  const [decision, setDecision] = useState<Decision | null>(null);
  const refills = useRefillQueue(status);
  useReadNotices(['refill_update']);

  return (
    <>
      <ListScreen
        header={
          <>
            <Header title="Refill requests" />
            <UnderlineTabs<RefillStatus>
              options={TABS}
              value={status}
              onChange={setStatus}
            />
          </>
        }
        query={refills}
        items={itemsOf(refills.data)}
        renderItem={refill => (
          <QueueCard refill={refill} onDecide={setDecision} />
        )}
        empty={
          <EmptyState
            art={emptyAllClearArt}
            title={
              status === 'sent_to_provider' ? 'Nothing to decide' : 'None yet'
            }
            message="Coordinators send you members’ refill requests here."
          />
        }
      />
      {decision && (
        <DecisionSheet {...decision} onClose={() => setDecision(null)} />
      )}
    </>
  );
};
