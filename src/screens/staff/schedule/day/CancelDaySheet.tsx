import type { DayQuery } from '@andante/contract/schedule';
import type { Visit } from '@andante/contract/visits';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { ListCard } from '../../../../components/Card';
import { Note } from '../../../../components/Note';
import { useCancelDay } from '../../../../network/schedule';
import { formatDay } from '../../../../utils/dates';
import { countOf } from '../../../../utils/words';
import { CancelWithReasonSheet } from '../../visit/CancelWithReasonSheet';
import { VisitRow } from '../VisitRow';

interface Props extends DayQuery {
  visits: Visit[];
  onClose(): void;
}

export const CancelDaySheet = ({ day, zone, visits, onClose }: Props) => (
  <CancelWithReasonSheet
    title="Cancel this day?"
    subtitle={formatDay(day, 'dddd, MMMM D')}
    keepTitle="Keep the day"
    confirmTitle={`Cancel and refund ${countOf(visits.length, 'visit')}`}
    draftKey={`cancel-day:${day}`}
    onCancel={useCancelDay({ day, zone }).mutateAsync}
    onClose={onClose}
  >
    <Note icon={Undo2}>
      Each member gets a full refund, a notice and a way to rebook. The day
      becomes time off.
    </Note>
    <ListCard>
      {visits.map(visit => (
        <VisitRow key={visit.id} visit={visit} />
      ))}
    </ListCard>
  </CancelWithReasonSheet>
);
