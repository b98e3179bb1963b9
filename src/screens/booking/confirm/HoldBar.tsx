import { HOLD_MINUTES } from '@andante/contract/booking';
import { minutesBetween } from '@andante/contract/time';
import Timer from 'lucide-react-native/icons/timer';
import moment from 'moment-timezone';
import { View } from 'react-native';
import { AnnouncedText } from '../../../components/AnnouncedText';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Link } from '../../../components/Link';
import { Text } from '../../../components/Text';
import { useNow } from '../../../shared/hooks/useNow';
import { GUTTER } from '../../../styles/spacing';
import { themedStyles } from '../../../styles/theme';

const HOLD_SECONDS = HOLD_MINUTES * 60;

interface Props {
  endsAt: Date;
  onHoldAgain?(): void;
}

export const HoldBar = ({ endsAt, onHoldAgain }: Props) => {
  const styles = useStyles();
  const secondsLeft = Math.max(
    0,
    Math.round(minutesBetween(useNow(1), endsAt) * 60),
  );
  const isOver = secondsLeft === 0;

  return (
    <View style={styles.bar}>
      <Row gap={10} style={styles.words}>
        <Icon icon={Timer} tint="accent" />
        <AnnouncedText variant="strong" tint="accent" fill>
          {isOver ? 'This time is no longer held' : 'We’re holding this time'}
        </AnnouncedText>
        {isOver ? (
          onHoldAgain && <Link title="Hold again" onPress={onHoldAgain} />
        ) : (
          <Text
            variant="label"
            tint="accent"
            role="timer"
            style={styles.digits}
          >
            {moment.utc(secondsLeft * 1000).format('m:ss')} left
          </Text>
        )}
      </Row>
      <View
        style={[
          styles.meter,
          { width: `${(secondsLeft / HOLD_SECONDS) * 100}%` },
        ]}
      />
    </View>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  bar: { backgroundColor: colors.accentSoft },
  words: { minHeight: 46, paddingHorizontal: GUTTER },
  digits: { fontVariant: ['tabular-nums'] },
  meter: { height: 3, backgroundColor: colors.accent },
}));
