import { type RefillStatus, refillStatus } from '@andante/contract/refills';
import { useState } from 'react';
import { emptyAllClearArt } from '../../../assets/art/scenes';
import { ListCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { ListScreen } from '../../../components/ListScreen';
import { UnderlineTabs } from '../../../components/Tabs';
import { itemsOf } from '../../../network/queryClient';
import { useInboxRefills } from '../../../network/refills';
import { RefillRow, STATUS_TAGS } from './RefillRow';

const TABS = refillStatus.options.map(value => ({
  value,
  label: STATUS_TAGS[value].title,
}));

const WHEN_EMPTY = {
  new: { title: 'All clear', message: 'No request is waiting to be sent on.' },
  sent_to_provider: {
    title: 'All clear',
    message: 'No request is waiting for a provider.',
  },
  approved: { title: 'None yet', message: 'Approved refills appear here.' },
  declined: { title: 'None yet', message: 'Declined refills appear here.' },
};

export const RefillsScreen = () => {
  const [status, setStatus] = useState<RefillStatus>('new');
  const refills = useInboxRefills(status);

  return (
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
        <ListCard>
          <RefillRow refill={refill} />
        </ListCard>
      )}
      empty={<EmptyState art={emptyAllClearArt} {...WHEN_EMPTY[status]} />}
    />
  );
};
