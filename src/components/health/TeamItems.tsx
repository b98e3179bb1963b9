import type { ActionItem } from '@andante/contract/plan';
import { ListCard } from '../Card';
import { Column } from '../Layout';
import { Text } from '../Text';
import { TeamItemRow } from './ActionItemLine';

/** The items that are still open, kept in view so that a new one doesn't conflict with them. */
export const TeamItems = ({ items }: { items: ActionItem[] }) => {
  const open = items.filter(item => item.doneAt === null);
  if (open.length === 0) {
    return null;
  }

  return (
    <Column gap={6}>
      <Text variant="strong" color="muted" role="heading">
        Already in the team’s plan
      </Text>
      <ListCard>
        {open.map(item => (
          <TeamItemRow key={item.id} item={item} showsAuthor />
        ))}
      </ListCard>
    </Column>
  );
};
