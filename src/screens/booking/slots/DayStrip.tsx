import { ScrollView, View } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { SMALL_BOX_SCALE } from '../../../styles/fonts';
import { arch, GUTTER, radii, TOUCH_TARGET } from '../../../styles/spacing';
import { themedStyles } from '../../../styles/theme';
import { formatDay } from '../../../utils/dates';
import { type DayRange, daysOf } from './filters';

interface DayProps {
  day: string;
  isOpen: boolean;
  isChosen: boolean;
  onPress(): void;
}

const DayArch = ({ day, isOpen, isChosen, onPress }: DayProps) => {
  const styles = useStyles();
  const name = formatDay(day, 'dddd, MMMM D');
  const restingInk = isOpen ? 'ink' : 'muted';

  return (
    <Touchable
      role="radio"
      aria-label={isOpen ? name : `${name}, no openings`}
      aria-checked={isChosen}
      disabled={!isOpen}
      onPress={onPress}
      style={[styles.day, isOpen && styles.open, isChosen && styles.chosen]}
    >
      <Text
        maxFontSizeMultiplier={SMALL_BOX_SCALE}
        variant="caption"
        color={isChosen ? 'onPrimary' : 'muted'}
      >
        {formatDay(day, 'ddd')}
      </Text>
      <Text
        maxFontSizeMultiplier={SMALL_BOX_SCALE}
        variant="subhead"
        color={isChosen ? 'onPrimary' : restingInk}
      >
        {formatDay(day, 'D')}
      </Text>
      <View
        style={[
          isOpen ? styles.dot : styles.dash,
          isChosen && styles.chosenDot,
        ]}
      />
    </Touchable>
  );
};

interface Props {
  range: DayRange;
  openDays: string[];
  chosenDay: string;
  onChoose(day: string): void;
}

export const DayStrip = ({ range, openDays, chosenDay, onChoose }: Props) => {
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="First day shown"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.days}
    >
      {daysOf(range).map(day => {
        const isOpen = openDays.includes(day);
        return (
          <DayArch
            key={day}
            day={day}
            isOpen={isOpen}
            isChosen={isOpen && day === chosenDay}
            onPress={() => onChoose(day)}
          />
        );
      })}
    </ScrollView>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  strip: { flexGrow: 0, marginHorizontal: -GUTTER },
  days: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: GUTTER,
  },
  day: {
    ...arch(47),
    width: TOUCH_TARGET,
    flexGrow: 1,
    maxWidth: 64,
    minHeight: 70,
    paddingTop: 6,
    alignItems: 'center',
    borderWidth: 1,
    borderColor: 'transparent',
  },
  open: { borderColor: colors.line, backgroundColor: colors.card },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primary },
  dot: {
    width: 5,
    height: 5,
    marginTop: 3,
    borderRadius: radii.full,
    backgroundColor: colors.brand,
  },
  chosenDot: { backgroundColor: colors.onPrimary },
  dash: {
    width: 9,
    height: 2,
    marginTop: 4,
    marginBottom: 2,
    backgroundColor: colors.outline,
  },
}));
