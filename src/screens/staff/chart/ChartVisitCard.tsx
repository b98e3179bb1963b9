import type { ChartVisit } from '@andante/contract/chart';
import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../../components/Card';
import { useUser } from '../../../shared/hooks/useUser';
import { VisitOutline } from '../visit/VisitOutline';

/** Opens the visit's summary if one was sent, and otherwise the brief of the provider's own visit. */
export const ChartVisitCard = ({ visit }: { visit: ChartVisit }) => {
  const navigation = useNavigation();
  const canOpen = useUser().id === visit.provider.id || visit.hasSummary;

  const open = () =>
    navigation.navigate(visit.hasSummary ? 'Summary' : 'VisitBrief', {
      visitId: visit.id,
    });

  return (
    <ListCard>
      <VisitOutline
        visit={visit}
        hasSummary={visit.hasSummary}
        onPress={canOpen ? open : undefined}
      />
    </ListCard>
  );
};
