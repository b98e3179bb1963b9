import { isWaiting, joinOpensAt } from '@andante/contract/visitRules';
import type { Visit } from '@andante/contract/visits';
import { StackActions, useNavigation } from '@react-navigation/native';
import { emptyAllClearArt } from '../../assets/art/scenes';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useDeviceZone } from '../../shared/hooks/useDevice';
import { useIsMember } from '../../shared/hooks/useUser';
import { formatMoment } from '../../utils/dates';
import { VisitHeader } from './VisitHeader';

const whyClosed = (visit: Visit, zone: string, now: Date) => {
  if (visit.status === 'cancelled') {
    return 'This visit was cancelled.';
  }
  if (visit.mode !== 'virtual') {
    return 'This visit is in person.';
  }
  if (isWaiting(visit) && now < joinOpensAt(visit)) {
    return `You can join from ${formatMoment(joinOpensAt(visit), zone)}.`;
  }
  return 'The time to join has passed.';
};

/** A visit that can't be joined: over, cancelled, moved or not yet open. */
export const CallClosed = ({ visit, now }: { visit: Visit; now: Date }) => {
  const navigation = useNavigation();
  const zone = useDeviceZone();
  const isMember = useIsMember();
  const isCompleted = visit.status === 'completed';

  const goOnTo = (screen: keyof ReactNavigation.RootParamList) =>
    navigation.dispatch(StackActions.popTo(screen, { visitId: visit.id }));

  const words = isCompleted
    ? {
        art: emptyAllClearArt,
        title: 'Your visit has ended',
        message: isMember
          ? `We’ll tell you when your summary from ${visit.provider.shortName} is ready.`
          : `${visit.member.name} is told as soon as you send the summary.`,
      }
    : { title: 'This call isn’t open', message: whyClosed(visit, zone, now) };

  return (
    <Screen header={<VisitHeader title="Video visit" visit={visit} />}>
      <EmptyState {...words}>
        {isMember && (
          <Button title="See this visit" onPress={() => goOnTo('Visit')} />
        )}
        {!isMember && isCompleted && (
          <Button
            title="Write visit summary"
            onPress={() => goOnTo('WriteSummary')}
          />
        )}
        <Button title="Done" variant="soft" onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
};
