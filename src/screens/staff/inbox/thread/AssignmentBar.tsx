import type { InboxEntry } from '@andante/contract/inbox';
import Inbox from 'lucide-react-native/icons/inbox';
import { useState } from 'react';
import { Avatar } from '../../../../components/Avatar';
import { Button } from '../../../../components/Button';
import { IconTile } from '../../../../components/Icon';
import { Column, Row } from '../../../../components/Layout';
import { ErrorNote } from '../../../../components/Note';
import { OptionSheet } from '../../../../components/OptionSheet';
import { NotLoaded } from '../../../../components/QueryState';
import { Text } from '../../../../components/Text';
import { useAssignThread, useCoordinators } from '../../../../network/inbox';
import { useUser } from '../../../../shared/hooks/useUser';
import { GUTTER } from '../../../../styles/spacing';
import { themedStyles } from '../../../../styles/theme';
import { useHolderName } from '../useHolderName';
import { WaitTag } from '../WaitTag';

const HandOverSheet = (sheet: {
  value: string | null;
  onChoose(coordinatorId: string | null): void;
  onClose(): void;
}) => {
  const team = useCoordinators();
  const people = team.data?.map(({ id, name }) => ({
    value: id,
    title: name,
    leading: <Avatar name={name} size={40} />,
  }));
  const nobody = {
    value: null,
    title: 'Nobody for now',
    leading: <IconTile icon={Inbox} tint="neutral" />,
  };

  return (
    <OptionSheet
      {...sheet}
      title="Hand over"
      subtitle="The member sees who has their thread."
      options={[...(people ?? []), nobody]}
    >
      {!team.data && <NotLoaded query={team} compact />}
    </OptionSheet>
  );
};

/** How long the member has waited and whose thread it is, with the way to change that. */
export const AssignmentBar = ({ entry }: { entry: InboxEntry }) => {
  const styles = useStyles();
  const user = useUser();
  const assign = useAssignThread(entry.id);
  const [isHandingOver, setIsHandingOver] = useState(false);
  const holder = entry.coordinator;
  const fromCoordinatorId = holder?.id ?? null;
  const holderName = useHolderName(entry);

  const giveTo = (coordinatorId: string | null) =>
    assign.mutate({ coordinatorId, fromCoordinatorId });

  return (
    <Column style={styles.bar}>
      <Row>
        {entry.waitingSince && <WaitTag since={entry.waitingSince} />}
        <Text color="muted" fill>
          {holderName ? `With ${holderName}` : 'Unassigned'}
        </Text>
        <Button
          title={holder ? 'Hand over' : 'Claim'}
          variant="text"
          compact
          busy={assign.isPending}
          onPress={() => (holder ? setIsHandingOver(true) : giveTo(user.id))}
        />
      </Row>
      {assign.error && (
        <Column style={styles.error}>
          <ErrorNote error={assign.error} />
        </Column>
      )}
      {isHandingOver && (
        <HandOverSheet
          value={fromCoordinatorId}
          onChoose={giveTo}
          onClose={() => setIsHandingOver(false)}
        />
      )}
    </Column>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  bar: {
    paddingLeft: GUTTER,
    paddingRight: 4,
    backgroundColor: colors.ground,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  error: { paddingRight: 12, paddingBottom: 8 },
}));
