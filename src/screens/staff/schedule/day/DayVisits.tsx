import type { DayVisit } from '@andante/contract/schedule';
import { emptyAllClearArt } from '../../../../assets/art/scenes';
import { ListCard } from '../../../../components/Card';
import { EmptyState } from '../../../../components/EmptyState';
import { SectionHeader } from '../../../../components/SectionHeader';
import { useNow } from '../../../../shared/hooks/useNow';
import { BriefRow } from '../VisitRow';
import { arrangeDay, isMemberWaiting } from './arrangeDay';
import { FirstVisitCard } from './FirstVisitCard';
import { ProgressTag } from './ProgressTag';

const Section = ({ title, visits }: { title?: string; visits: DayVisit[] }) =>
  visits.length > 0 && (
    <>
      {title ? <SectionHeader title={title} /> : null}
      <ListCard>
        {visits.map(visit => (
          <BriefRow
            key={visit.id}
            visit={visit}
            trailing={<ProgressTag visit={visit} />}
          />
        ))}
      </ListCard>
    </>
  );

interface TodayProps {
  visits: DayVisit[];
  inWaitingRoom: string[];
}

const Today = ({ visits, inWaitingRoom }: TodayProps) => {
  const { first, later, earlier } = arrangeDay(
    visits,
    inWaitingRoom,
    useNow(30),
  );

  return (
    <>
      {first && (
        <FirstVisitCard
          key={first.id}
          visit={first}
          isWaiting={isMemberWaiting(first, inWaitingRoom)}
        />
      )}
      <Section title="Later" visits={later} />
      <Section title="Earlier" visits={earlier} />
    </>
  );
};

export const DayVisits = ({
  visits,
  inWaitingRoom,
  isToday,
}: TodayProps & { isToday: boolean }) => {
  const standing = visits.filter(visit => visit.status !== 'cancelled');
  const cancelled = visits.filter(visit => visit.status === 'cancelled');

  if (visits.length === 0) {
    return (
      <EmptyState
        art={emptyAllClearArt}
        title={isToday ? 'No visits today' : 'No visits on this day'}
        message="Members book the hours that you set under Availability."
      />
    );
  }
  return (
    <>
      {isToday ? (
        <Today visits={standing} inWaitingRoom={inWaitingRoom} />
      ) : (
        <Section visits={standing} />
      )}
      <Section title="Cancelled" visits={cancelled} />
    </>
  );
};
