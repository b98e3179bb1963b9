import { activeAllergies } from '@andante/contract/records';
import { STATE_NAMES } from '@andante/contract/states';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { AllergyTag } from '../../../components/Allergies';
import { BandIdentity } from '../../../components/BandIdentity';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { NotLoadedScreen } from '../../../components/NotLoadedScreen';
import { allOf } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { type Option, UnderlineTabs } from '../../../components/Tabs';
import { useChart } from '../../../network/chart';
import { useRecords } from '../../../network/records';
import { hasCode } from '../../../utils/apiError';
import type { ChartTab } from './chartTab';
import { couldNotLoad } from './couldNotLoad';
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

export const ChartScreen = ({
  route,
}: StaticScreenProps<{ memberId: string }>) => {
  const { memberId } = route.params;
  const chart = useChart(memberId);
  const records = useRecords(memberId);
  const member = chart.data?.member;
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
  // A chart without its records would look like one with no allergies.
  if (couldNotLoad(chart) || couldNotLoad(records)) {
    return <NotLoadedScreen title={TITLE} query={allOf([chart, records])} />;
  }

  return (
    <TabScreen
      memberId={memberId}
      onOpenTab={setTab}
      header={
        <>
          <Header title={TITLE}>
            {member && (
              <BandIdentity
                name={member.name}
                facts={[member.pronouns, member.age, STATE_NAMES[member.state]]}
                tag={
                  <AllergyTag allergies={activeAllergies(records.data ?? [])} />
                }
              />
            )}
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
