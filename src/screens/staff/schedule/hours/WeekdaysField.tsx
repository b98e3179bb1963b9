import { View } from 'react-native';
import { Field } from '../../../../components/fields/Field';
import { Row } from '../../../../components/Layout';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { SMALL_BOX_SCALE } from '../../../../styles/fonts';
import { arch } from '../../../../styles/spacing';
import { themedStyles } from '../../../../styles/theme';

const WEEKDAYS = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

interface Props {
  /** Monday is 1. */
  value: number[];
  error?: string;
  onChange(weekdays: number[]): void;
}

export const WeekdaysField = ({ value: chosen, error, onChange }: Props) => {
  const styles = useStyles();

  return (
    <Field label="Days" error={error}>
      <Row gap={0} justify="center" style={styles.week}>
        {WEEKDAYS.map((name, index) => {
          const weekday = index + 1;
          const isChosen = chosen.includes(weekday);
          const others = chosen.filter(other => other !== weekday);

          return (
            <Touchable
              key={name}
              role="checkbox"
              aria-label={name}
              aria-checked={isChosen}
              onPress={() => onChange(isChosen ? others : [...others, weekday])}
              style={styles.target}
            >
              <View style={[styles.day, isChosen && styles.chosen]}>
                <Text
                  variant="captionStrong"
                  color={isChosen ? 'onPrimary' : 'ink'}
                  maxFontSizeMultiplier={SMALL_BOX_SCALE}
                  centered
                >
                  {name.slice(0, 3)}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  week: { marginHorizontal: -3 },
  target: { flex: 1, paddingHorizontal: 3 },
  day: {
    ...arch(46),
    minHeight: 52,
    paddingTop: 6,
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
