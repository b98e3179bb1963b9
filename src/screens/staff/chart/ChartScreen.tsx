import type { ChartMember } from '@andante/contract/chart';
import { activeAllergies } from '@andante/contract/records';
import { STATE_NAMES } from '@andante/contract/states';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { AllergyTag } from '../../../components/Allergies';
import { BandIdentity } from '../../../components/BandIdentity';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { NotLoadedScreen } from '../../../components/NotLoadedScreen';
import { Screen } from '../../../components/Screen';
import { type Option, UnderlineTabs } from '../../../components/Tabs';
import { useChart } from '../../../network/chart';
import { useRecords } from '../../../network/records';
import { hasCode } from '../../../utils/apiError';
import type { ChartTab } from './chartTab';
import { JournalTab } from './JournalTab';
import { OverviewTab } from './OverviewTab';
import { PlanTab } from './PlanTab';
import { RecordsTab } from './RecordsTab';
import { VisitsTab } from './VisitsTab';

const TITLE = 'Member chart';

const TABS: Option<ChartTab>[] = [
  { value: 'overview', label: 'Overview' },
  { value: 'records', label: 'Records' },
  { value: 'plan', label: 'Plan' },
  { value: 'journal', label: 'Journal' },
  { value: 'visits', label: 'Visits' },
];

const TAB_SCREENS = {
  overview: OverviewTab,
  records: RecordsTab,
  plan: PlanTab,
  journal: JournalTab,
  visits: VisitsTab,
};

const Identity = ({ member }: { member: ChartMember }) => {
  const { data: records = [] } = useRecords(member.id);

  return (
    <BandIdentity
      name={member.name}
      facts={[member.pronouns, member.age, STATE_NAMES[member.state]]}
      tag={<AllergyTag allergies={activeAllergies(records)} />}
    />
  );
};

export const ChartScreen = ({
  route,
}: StaticScreenProps<{ memberId: string }>) => {
  const { memberId } = route.params;
  const chart = useChart(memberId);
  const [tab, setTab] = useState<ChartTab>('overview');
  const TabScreen = TAB_SCREENS[tab];

  // Also when the member's only visit is cancelled while their chart is open.
  if (hasCode(chart.error, 'not_found')) {
    return (
      <Screen header={<Header title={TITLE} />}>
        <EmptyState
          title="This chart is closed"
          message="You can open a chart when its member has a visit with you."
        />
      </Screen>
    );
  }
  if (!chart.data && (chart.isError || chart.isPaused)) {
    return <NotLoadedScreen title={TITLE} query={chart} />;
  }

  return (
    <TabScreen
      memberId={memberId}
      onOpenTab={setTab}
      header={
        <>
          <Header title={TITLE}>
            {chart.data && <Identity member={chart.data.member} />}
          </Header>
          <UnderlineTabs<ChartTab>
            options={TABS}
            value={tab}
            onChange={setTab}
          />
        </>
      }
    />
  );
};
