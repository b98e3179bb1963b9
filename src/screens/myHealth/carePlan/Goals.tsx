import { memo } from 'react';
import { emptyAllClearArt } from '../../../assets/art/scenes';
import { Card } from '../../../components/Card';
import {
  GoalHeading,
  progressOf,
} from '../../../components/health/GoalHeading';
import { HeadedCard } from '../../../components/health/HeadedCard';
import { Text } from '../../../components/Text';
import { type GoalOutline, useMyActionItems } from '../../../network/plan';
import { BookVisitButton } from '../../common/booking/BookVisitButton';
import { TickRow } from '../../common/TickRow';
import { ArtNote } from '../ArtNote';

const Progress = ({ goalId }: { goalId: string }) => {
  const items = useMyActionItems() ?? [];
  return progressOf(items.filter(item => item.goalId === goalId));
};

const NoGoals = () => (
  <Card>
    <ArtNote art={emptyAllClearArt}>
      <Text variant="heading" role="heading">
        No action items yet
      </Text>
      <Text color="muted">
        After a visit, your provider adds small steps here.
      </Text>
    </ArtNote>
    <BookVisitButton />
  </Card>
);

/** Each row and each count reads the ticks for itself, so a tick never redraws this list. */
export const Goals = memo(({ goals }: { goals: GoalOutline[] }) => {
  if (goals.length === 0) {
    return <NoGoals />;
  }

  return goals.map(goal => (
    <HeadedCard
      key={goal.id}
      heading={
        <GoalHeading goal={goal} progress={<Progress goalId={goal.id} />} />
      }
    >
      {goal.items.map(item => (
        <TickRow
          key={item.id}
          item={item}
          showsAuthor={item.author.id !== goal.author.id}
        />
      ))}
    </HeadedCard>
  ));
});
