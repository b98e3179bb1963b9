import type { HoursOutcome } from '@andante/contract/schedule';
import type { Visit } from '@andante/contract/visits';
import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';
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
      afterwards, or ask a coordinator to move it.
    </Note>
    <ListCard>
      {visits.map(visit => (
        <VisitRow key={visit.id} visit={visit} showsDay />
      ))}
    </ListCard>
  </>
);

/**
 * Saves a form that changes hours, and leaves. If that would strand visits, they
 * are `affected` instead, and saving again while they are shown keeps them.
 */
export const useCarefulSave = <Input extends { keepsVisits: boolean }>(
  send: (input: Input) => Promise<HoursOutcome>,
) => {
  const navigation = useNavigation();
  const [affected, setAffected] = useState<Visit[]>([]);
  const dismiss = () => setAffected([]);

  const save = async (input: Input) => {
    const keepsVisits = affected.length > 0;
    dismiss();

    const outcome = await send({ ...input, keepsVisits });
    if (outcome.isSaved) {
      navigation.goBack();
    } else {
      setAffected(outcome.affected);
    }
  };

  return { save, affected, dismiss };
};

interface SheetProps {
  visits: Visit[];
  onConfirm(): void;
  onClose(): void;
}

export const AffectedSheet = ({ visits, ...actions }: SheetProps) =>
  visits.length > 0 && (
    <ConfirmSheet
      {...actions}
      title="Before you save"
      keepTitle="Keep editing"
      confirmTitle="Save and keep the visits"
    >
      <AffectedVisits visits={visits} />
    </ConfirmSheet>
  );
