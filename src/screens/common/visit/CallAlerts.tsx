import { formatPhone } from '@andante/contract/formats';
import { STATE_NAMES } from '@andante/contract/states';
import { hasEnded } from '@andante/contract/visitRules';
import type { Visit } from '@andante/contract/visits';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Layout';
import { ErrorNote, Note } from '../../../components/Note';
import { usePhoneToCall } from '../../../network/calls';
import { useOpenUrl } from '../../../shared/hooks/useOpenUrl';

const PhoneRequest = ({ name, phone }: { name: string; phone: string }) => {
  const { openUrl, failure } = useOpenUrl();

  return (
    <Column gap={8}>
      <Note
        icon={Phone}
        tint="accent"
        title={`${name} asked for a phone call`}
      />
      <Button
        title={`Call ${formatPhone(phone)}`}
        variant="outline"
        compact
        onPress={() => openUrl(`tel:${phone}`)}
      />
      <ErrorNote
        error={failure && 'This device can’t dial. Call from a phone.'}
      />
    </Column>
  );
};

/** What a provider must know before a call. Draws nothing when all is well. */
export const CallAlerts = ({ visit }: { visit: Visit }) => {
  const phone = usePhoneToCall(visit.id);

  return (
    <>
      {!hasEnded(visit) && visit.licenseMismatch && visit.memberState && (
        <Note
          icon={MapPin}
          tint="danger"
          title={`${visit.member.name} is in ${STATE_NAMES[visit.memberState]}`}
        >
          You aren’t licensed there. Cancel with a full refund, or have a
          coordinator move the visit for free.
        </Note>
      )}
      {phone && <PhoneRequest name={visit.member.name} phone={phone} />}
    </>
  );
};
