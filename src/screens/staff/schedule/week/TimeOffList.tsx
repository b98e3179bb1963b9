import type { TimeOff, Week } from '@andante/contract/schedule';
import Moon from 'lucide-react-native/icons/moon';
import { useState } from 'react';
import { ListCard } from '../../../../components/Card';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { Link } from '../../../../components/Link';
import { ListRow } from '../../../../components/ListRow';
import { SectionHeader } from '../../../../components/SectionHeader';
import { useRemoveTimeOff } from '../../../../network/schedule';
import { useNow } from '../../../../shared/hooks/useNow';
import { describeTimeOff } from './describe';

const RemoveSheet = ({
  timeOff,
  zone,
  onClose,
}: {
  timeOff: TimeOff;
  zone: string;
  onClose(): void;
}) => {
  const remove = useRemoveTimeOff();
  const { title, subtitle } = describeTimeOff(timeOff, zone);

  return (
    <ConfirmSheet
      title="Remove this time off?"
      subtitle={`${title} · ${subtitle}`}
      message="Your usual hours open for booking again. Cancelled visits stay cancelled."
      keepTitle="Keep my time off"
      confirmTitle="Remove time off"
      busy={remove.isPending}
      error={remove.error}
      onClose={onClose}
      onConfirm={() => remove.mutate(timeOff.id, { onSuccess: onClose })}
    />
  );
};

export const TimeOffList = ({ week }: { week: Week }) => {
  const now = useNow(60);
  const [removing, setRemoving] = useState<TimeOff | null>(null);
  const coming = week.timeOff.filter(({ end }) => new Date(end) > now);

  return (
    <>
      {coming.length > 0 && (
        <>
          <SectionHeader title="Time off" />
          <ListCard>
            {coming.map(timeOff => {
              const words = describeTimeOff(timeOff, week.zone);
              return (
                <ListRow
                  key={timeOff.id}
                  {...words}
                  icon={Moon}
                  trailing={
                    <Link
                      title="Remove"
                      label={`Remove time off on ${words.title}`}
                      onPress={() => setRemoving(timeOff)}
                    />
                  }
                />
              );
            })}
          </ListCard>
        </>
      )}
      {removing && (
        <RemoveSheet
          timeOff={removing}
          zone={week.zone}
          onClose={() => setRemoving(null)}
        />
      )}
    </>
  );
};
