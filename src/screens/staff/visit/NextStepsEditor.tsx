import { type ActionItem, itemsOfPlan } from '@andante/contract/plan';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { TeamItemRow } from '../../../components/health/ActionItemLine';
import { TeamItems } from '../../../components/health/TeamItems';
import { Column } from '../../../components/Layout';
import { QueryState } from '../../../components/QueryState';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { usePlan } from '../../../network/plan';
import { Cautions } from '../chart/Cautions';

interface Props {
  memberId: string;
  visitId: string;
}

/** Lists and adds a visit's next steps, under their heading, with the team's cautions and items in view. */
export const NextStepsEditor = ({ memberId, visitId }: Props) => {
  const navigation = useNavigation();
  const items = usePlan(memberId, itemsOfPlan);
  const isStep = (item: ActionItem) => item.visitId === visitId;
  const openForm = (item?: ActionItem) =>
    navigation.navigate('ActionItemForm', { memberId, visitId, item });

  return (
    <>
      <Column gap={2}>
        <SectionHeader title="Next steps" />
        <Text color="muted">
          Each joins the member’s Care Plan as soon as you add it.
        </Text>
      </Column>
      <Cautions memberId={memberId} />
      <QueryState query={items} compact>
        {all => (
          <>
            {all.some(isStep) && (
              <ListCard>
                {all.filter(isStep).map(item => (
                  <TeamItemRow
                    key={item.id}
                    item={item}
                    onPress={() => openForm(item)}
                  />
                ))}
              </ListCard>
            )}
            <Button
              title="Add a next step"
              variant="soft"
              icon={Plus}
              compact
              onPress={openForm}
            />
            <TeamItems items={all.filter(item => !isStep(item))} />
          </>
        )}
      </QueryState>
    </>
  );
};
