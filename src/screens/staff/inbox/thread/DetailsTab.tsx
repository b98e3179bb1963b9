import { formatPhone } from '@andante/contract/formats';
import type { InboxDetails } from '@andante/contract/inbox';
import type { Refill } from '@andante/contract/refills';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { Button } from '../../../../components/Button';
import { ListCard } from '../../../../components/Card';
import { ListRow } from '../../../../components/ListRow';
import { ErrorNote } from '../../../../components/Note';
import { QueryState } from '../../../../components/QueryState';
import { Screen } from '../../../../components/Screen';
import { SectionHeader } from '../../../../components/SectionHeader';
import { ShowMore } from '../../../../components/ShowMore';
import { Text } from '../../../../components/Text';
import { useThread } from '../../../../network/chat';
import { useInboxDetails } from '../../../../network/inbox';
import { itemsOf } from '../../../../network/queryClient';
import { useVisits } from '../../../../network/visits';
import { useOpenUrl } from '../../../../shared/hooks/useOpenUrl';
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

const Visits = ({
  title,
  query,
}: {
  title: string;
  query: ReturnType<typeof useVisits>;
}) => {
  const visits = itemsOf(query.data);

  return (
    <>
      <SectionHeader title={title}>
        {query.data && visits.length === 0 && <Text color="muted">None</Text>}
      </SectionHeader>
      <QueryState query={query} compact>
        {() =>
          visits.length > 0 && (
            <ListCard>
              {visits.map(visit => (
                <BookingRow key={visit.id} visit={visit} />
              ))}
            </ListCard>
          )
        }
      </QueryState>
      <ShowMore query={query} />
    </>
  );
};

const Refills = ({
  member,
  refills,
}: {
  member: InboxDetails;
  refills: Refill[];
}) => {
  const about = {
    memberName: member.name,
    memberState: member.state,
    usualPrescriberId: null,
  };

  return (
    <>
      <SectionHeader title="Refills">
        {refills.length === 0 && <Text color="muted">None</Text>}
      </SectionHeader>
      {refills.length > 0 && (
        <ListCard>
          {refills.map(refill => (
            <RefillRow
              key={refill.id}
              refill={{ ...refill, ...about }}
              inThread
            />
          ))}
        </ListCard>
      )}
    </>
  );
};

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
            <Visits title="Upcoming visits" query={upcoming} />
            <Button
              title="Book a visit"
              icon={CalendarPlus}
              variant="soft"
              onPress={() => bookFor(member)}
            />
            <QueryState query={thread} compact>
              {({ refills }) => <Refills member={member} refills={refills} />}
            </QueryState>
            <Visits title="Past visits" query={past} />
          </>
        )}
      </QueryState>
    </Screen>
  );
};
