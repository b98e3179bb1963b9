import type { Goal } from '@andante/contract/plan';
import type { ReactNode } from 'react';
import { CategoryArch } from '../Arches';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

interface Props {
  goal: Pick<Goal, 'title' | 'category' | 'author'>;
  /** Words such as those of `progressOf`. */
  progress: ReactNode;
  action?: ReactNode;
}

export const progressOf = (items: Goal['items']): string => {
  const done = items.filter(item => item.doneAt !== null);
  return items.length === 0
    ? 'No steps yet'
    : `${done.length} of ${items.length} done`;
};

export const GoalHeading = ({ goal, progress, action }: Props) => (
  <Row gap={12}>
    <CategoryArch category={goal.category} size={42} />
    <Column fill>
      <Text variant="label" role="heading">
        {goal.title}
      </Text>
      <Text color="muted">
        {goal.author.shortName} · {progress}
      </Text>
    </Column>
    {action}
  </Row>
);
