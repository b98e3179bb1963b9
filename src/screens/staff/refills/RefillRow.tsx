import type { InboxRefill, RefillStatus } from '@andante/contract/refills';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Forward from 'lucide-react-native/icons/forward';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Column, Row, SplitRow } from '../../../components/Layout';
import { Link } from '../../../components/Link';
import { ErrorNote } from '../../../components/Note';
import { Tag, type TagProps } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useCatalog } from '../../../network/catalog';
import { useForwardRefill } from '../../../network/refills';
import { RefillOutcome } from '../../common/thread/RefillCard';
import { ForwardSheet } from './ForwardSheet';

export const STATUS_TAGS: Record<RefillStatus, TagProps> = {
  new: { title: 'New', tint: 'accent' },
  sent_to_provider: { title: 'Sent to provider' },
  approved: { title: 'Approved', tint: 'success', icon: Check },
  declined: { title: 'Declined', tint: 'danger' },
};

/** One tap if the member has a usual prescriber. */
const SendButtons = ({
  refill,
  onChoose,
}: {
  refill: InboxRefill;
  onChoose(): void;
}) => {
  const forward = useForwardRefill(refill.id);
  const usual = useCatalog().data?.providers.find(
    ({ id }) => id === refill.usualPrescriberId,
  );

  if (!usual) {
    return (
      <Button
        title="Send to a prescriber"
        icon={Forward}
        compact
        onPress={onChoose}
      />
    );
  }
  return (
    <>
      <ErrorNote error={forward.error} />
      <Row>
        <Button
          title={`Send to ${usual.shortName}`}
          icon={Forward}
          compact
          fill
          busy={forward.isPending}
          onPress={() => forward.mutate(usual.id)}
        />
        <IconButton
          icon={UsersRound}
          label="Choose another prescriber"
          color="primaryInk"
          ground="primarySoft"
          onPress={onChoose}
        />
      </Row>
    </>
  );
};

interface Props {
  refill: InboxRefill;
  /** Shown beside the member's own thread, so it doesn't lead there. */
  inThread?: boolean;
}

/** A refill with what a coordinator can do about it. */
export const RefillRow = ({ refill, inThread }: Props) => {
  const navigation = useNavigation();
  const [isChoosing, setIsChoosing] = useState(false);
  const { memberId, memberName: name, pharmacy, status } = refill;

  const summary = (
    <Row wrap>
      <Column style={styles.medication}>
        <Text variant="label">{refill.medicationName}</Text>
        <Text color="muted">
          {inThread ? pharmacy : `${name} · ${pharmacy}`}
        </Text>
      </Column>
      <Tag {...STATUS_TAGS[status]} />
    </Row>
  );

  return (
    <Column gap={8} style={styles.row}>
      {inThread ? (
        summary
      ) : (
        <Touchable
          onPress={() => navigation.navigate('Thread', { memberId, name })}
        >
          {summary}
        </Touchable>
      )}
      {status === 'new' && (
        <SendButtons refill={refill} onChoose={() => setIsChoosing(true)} />
      )}
      {status === 'sent_to_provider' && (
        <SplitRow
          end={
            <Link
              title="Change"
              label="Send to someone else"
              onPress={() => setIsChoosing(true)}
            />
          }
        >
          <Text color="muted">With {refill.provider?.shortName}</Text>
        </SplitRow>
      )}
      <RefillOutcome refill={refill} />
      {isChoosing && (
        <ForwardSheet
          refill={refill}
          memberState={refill.memberState}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: 12 },
  medication: { flexGrow: 1, flexBasis: '40%' },
});
