import { dayIn } from '@andante/contract/time';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { StyleSheet, View } from 'react-native';
import { useDeviceZone, useIsOnline } from '../shared/hooks/useDevice';
import { useToday } from '../shared/hooks/useNow';
import { useAppSelector } from '../shared/redux/store';
import { GUTTER } from '../styles/spacing';
import { themedStyles } from '../styles/theme';
import { formatDay, formatTime } from '../utils/dates';
import { IconLine } from './IconLine';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';
import type { Refreshable } from './usePullToRefresh';

const LastUpdated = () => {
  const zone = useDeviceZone();
  const today = useToday();
  const savedAt = useAppSelector(state => state.session.serverAnsweredAt);
  if (!savedAt) {
    return (
      <IconLine icon={CloudOff} color="ink" centered>
        Offline
      </IconLine>
    );
  }

  const day = dayIn(savedAt, zone);
  const time = formatTime(savedAt, zone);
  return (
    <IconLine icon={CloudOff} color="ink" centered>
      Offline — last updated{' '}
      {day === today ? time : `${formatDay(day, 'MMM D')}, ${time}`}
    </IconLine>
  );
};

/** Says when what is on screen may be old: the phone is offline, or a refresh failed. */
export const OfflineBanner = ({
  queries = [],
}: {
  queries?: Refreshable[];
}) => {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const failed = queries.filter(query => query.isRefetchError);
  useAnnouncement(isOnline ? null : 'Offline');

  if (!isOnline) {
    return (
      <View style={styles.banner}>
        <LastUpdated />
      </View>
    );
  }
  if (failed.length === 0) {
    return null;
  }
  return (
    <Touchable
      onPress={() => failed.forEach(query => query.refetch())}
      style={styles.banner}
    >
      <IconLine icon={RefreshCw} color="ink" centered>
        Couldn’t update. Tap to try again.
      </IconLine>
    </Touchable>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  banner: {
    paddingVertical: 8,
    paddingHorizontal: GUTTER,
    backgroundColor: colors.neutral,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.outline,
  },
}));
