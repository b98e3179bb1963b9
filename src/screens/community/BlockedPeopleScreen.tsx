import type { CommenterBlock } from '@andante/contract/comments';
import { dayIn } from '@andante/contract/time';
import { emptyAllClearArt } from '../../assets/art/scenes';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { ListScreen } from '../../components/ListScreen';
import { ErrorNote } from '../../components/Note';
import { useCommenterBlocks, useUnblock } from '../../network/community';
import { itemsOf } from '../../network/queryClient';
import { useDeviceZone } from '../../shared/hooks/useDevice';
import { formatFullDay } from '../../utils/dates';

const BlockedPerson = ({ block }: { block: CommenterBlock }) => {
  const zone = useDeviceZone();
  const unblock = useUnblock(block.id);

  return (
    <Column gap={8}>
      <ListCard>
        <ListRow
          title={block.name}
          subtitle={`Since ${formatFullDay(dayIn(block.createdAt, zone))}`}
          leading={<Avatar name={block.name} />}
          trailing={
            <Button
              title="Unblock"
              label={`Unblock ${block.name}`}
              variant="soft"
              compact
              busy={unblock.isPending}
              onPress={unblock.mutate}
            />
          }
        />
      </ListCard>
      <ErrorNote error={unblock.error} />
    </Column>
  );
};

export const BlockedPeopleScreen = () => {
  const blocks = useCommenterBlocks();

  return (
    <ListScreen
      header={
        <Header
          title="Blocked people"
          subtitle="You don’t see their comments"
        />
      }
      query={blocks}
      items={itemsOf(blocks.data)}
      renderItem={block => <BlockedPerson block={block} />}
      empty={
        <EmptyState
          art={emptyAllClearArt}
          title="Nobody is blocked"
          message="To stop seeing someone, tap the flag beside one of their comments."
        />
      }
    />
  );
};
