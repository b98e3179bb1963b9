import { dayIn } from '@andante/contract/time';
import {
  canJoin,
  isWaiting,
  joinClosesAt,
  joinOpensAt,
} from '@andante/contract/visitRules';
import type { Visit } from '@andante/contract/visits';
import { useNavigation } from '@react-navigation/native';
import Video from 'lucide-react-native/icons/video';
import { Button } from '../../../components/Button';
import { useDeviceZone, useIsOnline } from '../../../shared/hooks/useDevice';
import { useNow } from '../../../shared/hooks/useNow';
import { useUser } from '../../../shared/hooks/useUser';
import { formatDay, formatTime } from '../../../utils/dates';

const closedTitle = (verb: string, visit: Visit, zone: string, now: Date) => {
  const opensAt = joinOpensAt(visit);
  if (now >= opensAt) {
    return `Closed at ${formatTime(joinClosesAt(visit), zone)}`;
  }

  const day = dayIn(opensAt, zone);
  const time = formatTime(opensAt, zone);
  return day === dayIn(now, zone)
    ? `${verb} at ${time}`
    : `${verb} ${formatDay(day, 'MMM D')} at ${time}`;
};

/** The way into a call, which opens and closes by itself. It fills its Row, and is absent in person or once the visit is over. */
export const JoinButton = ({ visit }: { visit: Visit }) => {
  const navigation = useNavigation();
  const isProvider = useUser().role === 'provider';
  const isOnline = useIsOnline();
  const zone = useDeviceZone();
  const now = useNow();

  const isUnderWay = visit.status === 'in_progress';
  if (visit.mode !== 'virtual' || !(isWaiting(visit) || isUnderWay)) {
    return null;
  }

  const verb = isProvider ? 'Start' : 'Join';
  const button = {
    fill: true,
    onPress: () =>
      navigation.navigate('VideoVisit', { visitId: visit.id }, { pop: true }),
  };

  if (!canJoin(visit, now)) {
    return (
      <Button
        {...button}
        title={closedTitle(verb, visit, zone, now)}
        disabled
      />
    );
  }
  if (!isOnline) {
    return <Button {...button} title={`${verb} when online`} disabled />;
  }
  return isProvider ? (
    <Button
      {...button}
      title={isUnderWay ? 'Rejoin call' : 'Start call'}
      icon={Video}
    />
  ) : (
    <Button {...button} title="Join" variant="accent" icon={Video} />
  );
};
