import Lock from 'lucide-react-native/icons/lock';
import { EmptyState } from '../../../components/EmptyState';
import { IconLine } from '../../../components/IconLine';
import { ListScreen } from '../../../components/ListScreen';
import { useChartVisits } from '../../../network/chart';
import { itemsOf } from '../../../network/queryClient';
import type { ChartTabProps } from './chartTab';
import { ChartVisitCard } from './ChartVisitCard';

export const VisitsTab = ({ memberId, header }: ChartTabProps) => {
  const visits = useChartVisits(memberId);

  return (
    <ListScreen
      header={header}
      query={visits}
      items={itemsOf(visits.data)}
      renderItem={visit => <ChartVisitCard visit={visit} />}
      empty={<EmptyState title="No visits to show" />}
    >
      <IconLine icon={Lock}>
        In every chart, mental health visits show only to mental health
        providers.
      </IconLine>
    </ListScreen>
  );
};
