import type { Shift } from '@andante/contract/schedule';
import type { Visit } from '@andante/contract/visits';
import { useState } from 'react';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { Text } from '../../../../components/Text';
import { useRemoveHours } from '../../../../network/schedule';
import { formatWallClock } from '../../../../utils/dates';
import { describeDays } from '../week/describe';
import { AffectedVisits } from './AffectedVisits';

interface Props {
  shift: Shift;
  onRemoved(): void;
  onClose(): void;
}

export const RemoveHoursSheet = ({ shift, onRemoved, onClose }: Props) => {
  const remove = useRemoveHours(shift.id);
  const [affected, setAffected] = useState<Visit[]>([]);
  const showsVisits = affected.length > 0;

  const confirm = () =>
    remove.mutate(showsVisits, {
      onSuccess: outcome =>
        outcome.isSaved ? onRemoved() : setAffected(outcome.affected),
    });

  return (
    <ConfirmSheet
      title="Remove these hours?"
      subtitle={`${describeDays(shift)}, ${formatWallClock(shift.startMinute)} to ${formatWallClock(shift.endMinute)}`}
      keepTitle="Keep my hours"
      confirmTitle={showsVisits ? 'Remove and keep the visits' : 'Remove hours'}
      busy={remove.isPending}
      error={remove.error}
      onConfirm={confirm}
      onClose={onClose}
    >
      {showsVisits ? (
        <AffectedVisits visits={affected} />
      ) : (
        <Text variant="reading">
          {shift.repeats
            ? 'They close in every week. To skip a single day, add time off instead.'
            : 'Members can no longer book them.'}
        </Text>
      )}
    </ConfirmSheet>
  );
};
