import {
  type AfterVisit,
  canWriteSummary,
  type VisitOutline,
} from '@andante/contract/summaries';
import {
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { Avatar } from '../../../components/Avatar';
import { BandIdentity } from '../../../components/BandIdentity';
import { Button, ButtonRow } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { Note } from '../../../components/Note';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { VisitStatusTag } from '../../../components/VisitStatusTag';
import { useReadNotices } from '../../../network/notices';
import { useAfterVisit } from '../../../network/summaries';
import { useDeviceZone } from '../../../shared/hooks/useDevice';
import { useIsMember, useUser } from '../../../shared/hooks/useUser';
import { formatMoment } from '../../../utils/dates';
import {
  SeekHelpCard,
  TalkedAbout,
} from '../../common/preparation/SummaryParts';
import { useVisitDay } from '../../common/visit/useVisitDay';
import { AskAboutVisitButton } from '../AskAboutVisitButton';
import { FollowUp, FollowUpButton } from './FollowUp';
import { ForProviders, StepsGiven } from './ForProviders';
import { NextSteps } from './NextSteps';
import { NotReady } from './NotReady';

const VisitHeading = ({ visit }: { visit: VisitOutline }) => (
  <BandIdentity
    name={visit.service.name}
    picture={
      <Avatar
        name={visit.provider.name}
        size={52}
        tint={visit.service.category}
      />
    }
    facts={[useVisitDay().nameDay(visit), visit.provider.shortName]}
    tag={<VisitStatusTag status={visit.status} />}
  />
);

const MemberActions = (afterVisit: AfterVisit) => (
  <ButtonRow>
    <AskAboutVisitButton visit={afterVisit.visit} />
    {afterVisit.summary && <FollowUpButton {...afterVisit} />}
  </ButtonRow>
);

const AuthorAction = ({ visit, summary }: AfterVisit) => {
  const navigation = useNavigation();

  return (
    <Button
      title={summary ? 'Make a correction' : 'Write visit summary'}
      variant={summary ? 'outline' : 'primary'}
      icon={NotebookPen}
      onPress={() => navigation.navigate('WriteSummary', { visitId: visit.id })}
    />
  );
};

const footerFor = (afterVisit: AfterVisit, readerId: string) => {
  const { visit } = afterVisit;

  if (readerId === visit.member.id) {
    return <MemberActions {...afterVisit} />;
  }
  return (
    readerId === visit.provider.id &&
    canWriteSummary(visit) && <AuthorAction {...afterVisit} />
  );
};

const SummaryBody = (afterVisit: AfterVisit) => {
  const { visit, topics, summary } = afterVisit;
  const navigation = useNavigation();
  const zone = useDeviceZone();
  const isMember = useIsMember();

  if (!summary) {
    return <NotReady visit={visit} />;
  }
  return (
    <>
      {summary.isCorrected && (
        <Note icon={NotebookPen}>
          {visit.provider.shortName} updated this on{' '}
          {formatMoment(summary.sentAt, zone)}.
        </Note>
      )}
      <SectionHeader
        title={
          isMember ? 'What we talked about' : `Sent to ${visit.member.name}`
        }
      />
      <TalkedAbout topics={topics} summary={summary} />
      {isMember ? (
        <NextSteps visitId={visit.id} />
      ) : (
        <StepsGiven visit={visit} />
      )}
      <FollowUp {...afterVisit} />
      <SeekHelpCard advice={summary.seekHelp}>
        {isMember && (
          <Button
            title="Get help now"
            variant="outline"
            compact
            onPress={() => navigation.navigate('HelpNow')}
          />
        )}
      </SeekHelpCard>
      {!isMember && <ForProviders visit={visit} />}
    </>
  );
};

export const SummaryScreen = ({
  route,
}: StaticScreenProps<{ visitId: string }>) => {
  const { visitId } = route.params;
  const reader = useUser();
  const query = useAfterVisit(visitId);
  useReadNotices(query.data?.summary ? ['summary_ready'] : [], visitId);

  return (
    <Screen
      queries={[query]}
      header={
        <Header
          title="After-visit summary"
          subtitle={
            reader.role === 'provider'
              ? query.data?.visit.member.name
              : undefined
          }
        >
          {query.data && <VisitHeading visit={query.data.visit} />}
        </Header>
      }
      footer={query.data && footerFor(query.data, reader.id)}
    >
      <QueryState query={query}>
        {afterVisit => <SummaryBody {...afterVisit} />}
      </QueryState>
    </Screen>
  );
};
