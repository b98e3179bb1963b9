import { formatPhone } from '@andante/contract/formats';
import { phoneRequestInput } from '@andante/contract/calls';
import type { Visit } from '@andante/contract/visits';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { AnnouncedText } from '../../components/AnnouncedText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormText } from '../../components/fields/FormFields';
import { FormSheet } from '../../components/fields/FormSheet';
import { IconTile } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { ErrorNote } from '../../components/Note';
import { Text } from '../../components/Text';
import {
  useAskForPhoneCall,
  usePhoneToCall,
  useWithdrawPhoneRequest,
} from '../../network/calls';
import { useUser } from '../../shared/hooks/useUser';
import { formHandlers } from '../../utils/forms';

// The number is confirmed first, since the one on file may be a phone that others answer.
const PhoneSheet = ({ visit, onClose }: { visit: Visit; onClose(): void }) => {
  const { phone } = useUser();
  const ask = useAskForPhoneCall(visit.id);

  return (
    <FormSheet
      title="Talk by phone"
      subtitle="Choose a phone that you can answer in private."
      saveTitle="Call me at this number"
      onClose={onClose}
      initialValues={{ phone: formatPhone(phone ?? '') }}
      {...formHandlers(phoneRequestInput, input =>
        ask.mutateAsync(input).then(onClose),
      )}
    >
      <FormText
        name="phone"
        label="Phone number"
        inputMode="tel"
        autoComplete="tel"
      />
    </FormSheet>
  );
};

/** The member's way on when video won't work. */
export const PhoneCallCard = ({ visit }: { visit: Visit }) => {
  const [isAsking, setIsAsking] = useState(false);
  const phone = usePhoneToCall(visit.id);
  const withdraw = useWithdrawPhoneRequest(visit.id);
  const { shortName } = visit.provider;

  return (
    <Card>
      <Row gap={12}>
        <IconTile icon={Phone} tint={phone ? 'success' : 'accent'} />
        <Column fill>
          <AnnouncedText variant="label">
            {phone
              ? `Expect a call at\n${formatPhone(phone)}`
              : 'Prefer to talk by phone?'}
          </AnnouncedText>
          <Text color="muted">
            {phone
              ? `We’ve asked ${shortName} to phone you.`
              : `${shortName} can call you instead.`}
          </Text>
        </Column>
      </Row>
      <ErrorNote error={withdraw.error} />
      <Button
        title={phone ? 'Cancel the phone call' : 'Ask for a phone call'}
        variant="outline"
        compact
        busy={withdraw.isPending}
        onPress={phone ? withdraw.mutate : () => setIsAsking(true)}
      />
      {isAsking && (
        <PhoneSheet visit={visit} onClose={() => setIsAsking(false)} />
      )}
    </Card>
  );
};
