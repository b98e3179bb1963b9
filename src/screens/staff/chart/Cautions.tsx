import type { Caution } from '@andante/contract/plan';
import Hand from 'lucide-react-native/icons/hand';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Link } from '../../../components/Link';
import { ErrorNote } from '../../../components/Note';
import { NotLoaded } from '../../../components/QueryState';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import {
  useAcknowledgeCaution,
  useCautions,
  useLiftCaution,
} from '../../../network/cautions';
import { useUser } from '../../../shared/hooks/useUser';
import { couldNotLoad } from './couldNotLoad';

interface Props {
  memberId: string;
  caution: Caution;
}

const LiftLink = ({ memberId, caution }: Props) => {
  const lift = useLiftCaution(memberId);
  const [isAsking, setIsAsking] = useState(false);
  const close = () => setIsAsking(false);

  return (
    <>
      <Link
        title="Lift"
        label={`Lift caution: ${caution.text}`}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title="Lift this caution?"
          subtitle={caution.text}
          message="The care team will no longer see it."
          keepTitle="Keep caution"
          confirmTitle="Lift caution"
          busy={lift.isPending}
          error={lift.error}
          onClose={close}
          onConfirm={() => lift.mutate(caution.id, { onSuccess: close })}
        />
      )}
    </>
  );
};

const CautionCard = ({ memberId, caution }: Props) => {
  const isOwn = useUser().id === caution.author.id;
  const acknowledge = useAcknowledgeCaution(memberId);

  return (
    <Card tint="accent">
      <Row gap={10} align="flex-start">
        <Icon icon={Hand} tint="accent" />
        <Column fill gap={2}>
          <Text variant="strong">{caution.text}</Text>
          <Text variant="caption" tint="accent">
            Caution from {isOwn ? 'you' : caution.author.shortName}
            {caution.isAcknowledged && !isOwn && ' · Acknowledged'}
          </Text>
        </Column>
        {caution.canLift && <LiftLink memberId={memberId} caution={caution} />}
      </Row>
      <ErrorNote error={acknowledge.error} />
      {!caution.isAcknowledged && (
        <Button
          title="Acknowledge"
          label={`Acknowledge: ${caution.text}`}
          variant="accent"
          compact
          busy={acknowledge.isPending}
          onPress={() => acknowledge.mutate(caution.id)}
        />
      )}
    </Card>
  );
};

/** What the care team asks every provider to know before adding to a member's plan. */
export const Cautions = ({ memberId }: { memberId: string }) => {
  const cautions = useCautions(memberId);

  // Drawing nothing would say that there are none.
  if (couldNotLoad(cautions)) {
    return (
      <Card>
        <SectionHeader title="Cautions" />
        <NotLoaded query={cautions} compact />
      </Card>
    );
  }

  return cautions.data?.map(caution => (
    <CautionCard key={caution.id} memberId={memberId} caution={caution} />
  ));
};
