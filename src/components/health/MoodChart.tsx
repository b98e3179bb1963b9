import { HIGHEST_MOOD, LOWEST_MOOD } from '@andante/contract/journal';
import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { useTheme } from '../../styles/theme';
import { describeTrend, type MoodTrend } from '../../utils/moods';

/** The moods that have a line across the chart, from the top. */
export const RULED_MOODS = [5, 3, 1];
const EDGE = 8;

interface Dot {
  x: number;
  y: number;
}

/** Level at each dot, so that the line never swings past a mood that was felt. */
const curveThrough = (dots: Dot[]) =>
  dots
    .map(({ x, y }, index) => {
      if (index === 0) {
        return `M${x} ${y}`;
      }
      const before = dots[index - 1];
      const halfway = (before.x + x) / 2;
      return `C${halfway} ${before.y} ${halfway} ${y} ${x} ${y}`;
    })
    .join('');

interface Props {
  trend: MoodTrend;
  height: number;
}

/** Each day takes an equal share of the width. Screen readers get every dot in words. */
export const MoodChart = ({ trend, height }: Props) => {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);

  const dayWidth = width / trend.days.length;
  const moodHeight = (height - 2 * EDGE) / (HIGHEST_MOOD - LOWEST_MOOD);
  const radius = Math.min(3.5, dayWidth / 3.5);
  const yOf = (mood: number) => EDGE + (HIGHEST_MOOD - mood) * moodHeight;
  const dots = trend.points.map(({ day, mood }, index) => ({
    day,
    x: (trend.days.indexOf(day) + 0.5) * dayWidth,
    y: yOf(mood),
    isLatest: index === trend.points.length - 1,
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={describeTrend(trend)}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width="100%" height={height}>
        {RULED_MOODS.map(yOf).map(y => (
          <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.line} />
        ))}
        {width > 0 && dots.length > 1 && (
          <Path
            d={curveThrough(dots)}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2}
          />
        )}
        {dots.map(({ day, x, y, isLatest }) => (
          <Circle
            key={day}
            cx={x}
            cy={y}
            r={isLatest ? radius * 1.45 : radius}
            fill={isLatest ? colors.accent : colors.card}
            stroke={colors.primary}
            strokeWidth={1.6}
          />
        ))}
      </Svg>
    </View>
  );
};
