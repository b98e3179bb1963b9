import type { Visit } from '@andante/contract/visits';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useForm } from 'react-final-form';
import { ListCard } from '../../../../components/Card';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { Note } from '../../../../components/Note';
import { countOf } from '../../../../utils/words';
import { VisitRow } from '../VisitRow';

export const AffectedVisits = ({ visits }: { visits: Visit[] }) => (
  <>
    <Note
      icon={CalendarClock}
      tint="accent"
      title={`${countOf(visits.length, 'visit')} would be outside your hours`}
    >
      Nothing is cancelled and no member is told. You can cancel a visit
      afterward, or ask a coordinator to move it.
    </Note>
    <ListCard>
      {visits.map(visit => (
        <VisitRow key={visit.id} visit={visit} showsDay />
      ))}
    </ListCard>
  </>
);

interface SheetProps {
  visits: Visit[];
  onClose(): void;
}

export const AffectedSheet = ({ visits, onClose }: SheetProps) => {
  const form = useForm();

  return (
    visits.length > 0 && (
      <ConfirmSheet
        onConfirm={form.submit}
        onClose={onClose}
        title="Before you save"
        keepTitle="Keep editing"
        confirmTitle="Save and keep the visits"
      >
        <AffectedVisits visits={visits} />
      </ConfirmSheet>
    )
  );
};
