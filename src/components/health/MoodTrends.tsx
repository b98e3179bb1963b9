import { MOOD_TREND_DAYS, type MoodPoint } from '@andante/contract/journal';
import { StyleSheet } from 'react-native';
import { useDeviceZone } from '../../shared/hooks/useDevice';
import { useToday } from '../../shared/hooks/useNow';
import { SMALL_BOX_SCALE } from '../../styles/fonts';
import { formatDay } from '../../utils/dates';
import { moodName, moodTrend, summarizeTrend } from '../../utils/moods';
import { Card } from '../Card';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { MoodArt } from './MoodArt';
import { MoodChart, RULED_MOODS } from './MoodChart';

const DAYS_IN_WEEK = 7;

interface Props {
  moods: MoodPoint[];
}

const useTrend = (moods: MoodPoint[], length: number) =>
  moodTrend(moods, { today: useToday(), zone: useDeviceZone(), length });

const AxisLabel = ({ title, fill }: { title: string; fill?: boolean }) => (
  <Text
    variant="micro"
    color="muted"
    maxFontSizeMultiplier={SMALL_BOX_SCALE}
    centered={fill}
    fill={fill}
  >
    {title}
  </Text>
);

/** The latest day's mood beside the week's line. */
export const MoodWeek = ({ moods }: Props) => {
  const trend = useTrend(moods, DAYS_IN_WEEK);
  const latest = trend.points.at(-1);

  return (
    <Row gap={12}>
      <Column gap={2}>
        <Text
          variant="caption"
          color="muted"
          maxFontSizeMultiplier={SMALL_BOX_SCALE}
        >
          Mood, last 7 days
        </Text>
        <Row gap={6}>
          {latest && <MoodArt mood={latest.mood} size={36} />}
          <Text variant="label" maxFontSizeMultiplier={SMALL_BOX_SCALE}>
            {latest ? moodName(latest.mood) : 'No entries'}
          </Text>
        </Row>
      </Column>
      <Column fill>
        <MoodChart trend={trend} height={62} />
        <Row gap={0} aria-hidden>
          {trend.days.map(day => (
            <AxisLabel key={day} title={formatDay(day, 'dd')[0]} fill />
          ))}
        </Row>
      </Column>
    </Row>
  );
};

export const MoodMonthCard = ({ moods }: Props) => {
  const trend = useTrend(moods, MOOD_TREND_DAYS);

  return (
    <Card>
      <Column gap={2}>
        <Text variant="heading" role="heading">
          Mood, last {MOOD_TREND_DAYS} days
        </Text>
        <Text color="muted">{summarizeTrend(trend)}</Text>
      </Column>
      <Row align="flex-start">
        <Column aria-hidden justify="space-between" style={styles.plot}>
          {RULED_MOODS.map(mood => (
            <AxisLabel key={mood} title={moodName(mood)} />
          ))}
        </Column>
        <Column fill gap={2}>
          <MoodChart trend={trend} height={styles.plot.height} />
          <Row aria-hidden justify="space-between">
            <AxisLabel title={formatDay(trend.days[0], 'MMM D')} />
            <AxisLabel title="Today" />
          </Row>
        </Column>
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({ plot: { height: 104 } });
