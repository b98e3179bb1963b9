import { canArrive } from '@andante/contract/punctuality';
import type { Visit } from '@andante/contract/visits';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Layout';
import { ErrorNote, Note } from '../../../components/Note';
import { useArrive } from '../../../network/punctuality';
import { useNow } from '../../../shared/hooks/useNow';

/** "I'm here", around the time of an in-person visit. Otherwise it draws nothing. It needs a line of its own. */
export const ArrivalButton = ({ visit }: { visit: Visit }) => {
  const now = useNow();
  const arrive = useArrive(visit.id);

  if (!canArrive(visit, now)) {
    return null;
  }
  return (
    <Column gap={8}>
      {visit.arrivedAt || visit.status === 'checked_in' ? (
        <Note icon={MapPinCheck} tint="success">
          {visit.provider.shortName} can see that you’re here.
        </Note>
      ) : (
        <>
          <Button
            title="I’m here"
            variant="accent"
            icon={MapPinCheck}
            busy={arrive.isPending}
            onPress={arrive.mutate}
          />
          <ErrorNote error={arrive.error} />
        </>
      )}
    </Column>
  );
};
