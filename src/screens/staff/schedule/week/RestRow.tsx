import Coffee from 'lucide-react-native/icons/coffee';
import { useState } from 'react';
import { ListCard } from '../../../../components/Card';
import { ListRow } from '../../../../components/ListRow';
import { ErrorNote } from '../../../../components/Note';
import { OptionSheet } from '../../../../components/OptionSheet';
import { useSetRest } from '../../../../network/schedule';

const describeRest = (minutes: number) =>
  minutes > 0 ? `${minutes} min` : 'None';

const OPTIONS = [0, 5, 10, 15, 20, 30, 45, 60].map(value => ({
  value,
  title: describeRest(value),
}));

export const RestRow = ({ minutes }: { minutes: number }) => {
  const setRest = useSetRest();
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <>
      <ListCard>
        <ListRow
          icon={Coffee}
          title="Rest between visits"
          value={describeRest(setRest.isPending ? setRest.variables : minutes)}
          onPress={() => setIsChoosing(true)}
        />
      </ListCard>
      <ErrorNote error={setRest.error} />
      {isChoosing && (
        <OptionSheet
          title="Rest between visits"
          subtitle="Kept clear around new bookings. Booked visits stay where they are."
          options={OPTIONS}
          value={minutes}
          onChoose={chosen => setRest.mutate(chosen)}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
};
