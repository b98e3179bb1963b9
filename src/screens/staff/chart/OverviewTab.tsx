import { activeAllergies } from '@andante/contract/records';
import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { Allergies } from '../../../components/Allergies';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { useCautions } from '../../../network/cautions';
import { useChart } from '../../../network/chart';
import { useJournal } from '../../../network/journal';
import { usePlan } from '../../../network/plan';
import { useRecords } from '../../../network/records';
import { Cautions } from './Cautions';
import type { ChartTabProps } from './chartTab';
import { ChartVisitCard } from './ChartVisitCard';
import { MemberWords } from './MemberWords';
import { JournalPreview, PlanPreview, RecordsPreview } from './OverviewCards';

export const OverviewTab = ({ memberId, header, onOpenTab }: ChartTabProps) => {
  const navigation = useNavigation();
  const chart = useChart(memberId);
  const records = useRecords(memberId);
  const rest = [usePlan(memberId), useCautions(memberId), useJournal(memberId)];
  const { nextVisit, visitToSummarize } = chart.data ?? {};

  return (
    <Screen
      header={header}
      queries={[chart, records, ...rest]}
      footer={
        visitToSummarize && (
          <Button
            title="Write visit summary"
            icon={NotebookPen}
            onPress={() =>
              navigation.navigate('WriteSummary', {
                visitId: visitToSummarize.id,
              })
            }
          />
        )
      }
    >
      {records.data && <Allergies allergies={activeAllergies(records.data)} />}
      <Cautions memberId={memberId} />
      {nextVisit && <ChartVisitCard visit={nextVisit} />}
      <RecordsPreview
        memberId={memberId}
        onSeeAll={() => onOpenTab('records')}
      />
      <PlanPreview memberId={memberId} onSeeAll={() => onOpenTab('plan')} />
      <JournalPreview
        memberId={memberId}
        onSeeAll={() => onOpenTab('journal')}
      />
      <MemberWords memberId={memberId} />
    </Screen>
  );
};
