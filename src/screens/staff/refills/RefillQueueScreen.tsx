import type { RefillStatus } from '@andante/contract/refills';
import { useState } from 'react';
import { emptyAllClearArt } from '../../../assets/art/scenes';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { ListScreen } from '../../../components/ListScreen';
import { type Option, UnderlineTabs } from '../../../components/Tabs';
import { useReadNotices } from '../../../network/notices';
import { itemsOf } from '../../../network/queryClient';
import { useRefillQueue } from '../../../network/refills';
import { type Decision, DecisionSheet } from './DecisionSheet';
import { QueueCard } from './QueueCard';

const TABS: Option<RefillStatus>[] = [
  { value: 'sent_to_provider', label: 'To decide' },
  { value: 'approved', label: 'Approved' },
  { value: 'declined', label: 'Declined' },
];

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
