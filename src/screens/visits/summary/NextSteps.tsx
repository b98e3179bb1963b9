import { ListCard } from '../../../components/Card';
import { Link } from '../../../components/Link';
import { NotLoaded } from '../../../components/QueryState';
import { SectionHeader } from '../../../components/SectionHeader';
import { useMyGoals } from '../../../network/plan';
import { TickRow } from '../../common/TickRow';
import { useOpenTab } from '../../common/useOpenTab';

/** The member's action items from one visit, under their heading. Draws nothing if there are none. */
export const NextSteps = ({ visitId }: { visitId: string }) => {
  const goals = useMyGoals();
  const openTab = useOpenTab();
  const items = goals.data
    ?.flatMap(goal => goal.items)
    .filter(item => item.visitId === visitId);
  if (items?.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeader title="Next steps">
        <Link
          title="Open Care Plan"
          onPress={() =>
            openTab({ screen: 'MyHealth', params: { section: 'plan' } })
          }
        />
      </SectionHeader>
      {items ? (
        <ListCard>
          {items.map(item => (
            <TickRow key={item.id} item={item} />
          ))}
        </ListCard>
      ) : (
        <NotLoaded query={goals} compact />
      )}
    </>
  );
};
