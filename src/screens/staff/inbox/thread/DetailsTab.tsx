import { formatPhone } from '@andante/contract/formats';
import type { InboxDetails } from '@andante/contract/inbox';
import type { Refill } from '@andante/contract/refills';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { Button } from '../../../../components/Button';
import { ListCard } from '../../../../components/Card';
import { ListRow } from '../../../../components/ListRow';
import { ErrorNote } from '../../../../components/Note';
import { QueryState } from '../../../../components/QueryState';
import { Screen } from '../../../../components/Screen';
import { SectionHeader } from '../../../../components/SectionHeader';
import { ShowMore } from '../../../../components/ShowMore';
import { useThread } from '../../../../network/chat';
import { useInboxDetails } from '../../../../network/inbox';
import { itemsOf } from '../../../../network/queryClient';
import { useVisits } from '../../../../network/visits';
import { useOpenUrl } from '../../../../shared/hooks/useOpenUrl';
import { EmptyCard } from '../../EmptyCard';
import { RefillRow } from '../../refills/RefillRow';
import { BookingRow } from '../BookingRow';
import { useBookFor } from '../useBookFor';
import type { TabProps } from './tabProps';

const Contact = ({ member: { email, phone } }: { member: InboxDetails }) => {
  const { openUrl, failure } = useOpenUrl();

  return (
    <>
      <ListCard>
        <ListRow icon={Mail} title={email} />
        {phone && (
          <ListRow
            icon={Phone}
            title={formatPhone(phone)}
            label={`Call ${formatPhone(phone)}`}
            onPress={() => openUrl(`tel:${phone}`)}
          />
        )}
      </ListCard>
      <ErrorNote error={failure} />
    </>
  );
};

const Rows = ({
  empty,
  children,
}: {
  empty: string;
  children: ReactElement[];
}) =>
  children.length > 0 ? (
    <ListCard>{children}</ListCard>
  ) : (
    <EmptyCard message={empty} />
  );

interface VisitsProps {
  query: ReturnType<typeof useVisits>;
  empty: string;
}

const Visits = ({ query, empty }: VisitsProps) => (
  <QueryState query={query} compact>
    {pages => (
      <>
        <Rows empty={empty}>
          {itemsOf(pages).map(visit => (
            <BookingRow key={visit.id} visit={visit} />
          ))}
        </Rows>
        <ShowMore query={query} />
      </>
    )}
  </QueryState>
);

interface RefillsProps {
  member: InboxDetails;
  refills: Refill[];
}

const Refills = ({ member, refills }: RefillsProps) => (
  <Rows empty="No refills requested.">
    {refills.map(refill => (
      <RefillRow
        key={refill.id}
        refill={{
          ...refill,
          memberName: member.name,
          memberState: member.state,
          usualPrescriberId: null,
        }}
        inThread
      />
    ))}
  </Rows>
);

/** What a coordinator needs beside a thread. It holds nothing of the chart. */
export const DetailsTab = ({ memberId, header }: TabProps) => {
  const details = useInboxDetails(memberId);
  const thread = useThread(memberId);
  const upcoming = useVisits('upcoming', memberId);
  const past = useVisits('past', memberId);
  const bookFor = useBookFor();

  return (
    <Screen header={header} queries={[details, thread, upcoming, past]}>
      <QueryState query={details}>
        {member => (
          <>
            <Contact member={member} />
            <SectionHeader title="Upcoming visits" />
            <Visits query={upcoming} empty="Nothing is booked." />
            <Button
              title="Book a visit"
              icon={CalendarPlus}
              variant="soft"
              onPress={() => bookFor(member)}
            />
            <SectionHeader title="Refills" />
            <QueryState query={thread} compact>
              {({ refills }) => <Refills member={member} refills={refills} />}
            </QueryState>
            <SectionHeader title="Past visits" />
            <Visits query={past} empty="No visits yet." />
          </>
        )}
      </QueryState>
    </Screen>
  );
};
