import { HIGHEST_MOOD, LOWEST_MOOD } from '@andante/contract/journal';
import { useNavigation } from '@react-navigation/native';
import { AnnouncedText } from '../../../components/AnnouncedText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useFormField } from '../../../components/fields/FormFields';
import { MoodArt } from '../../../components/health/MoodArt';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { arch } from '../../../styles/spacing';
import { themedStyles } from '../../../styles/theme';
import { MOOD_NAMES } from '../../../utils/moods';

const RoughDayHelp = () => {
  const navigation = useNavigation();

  return (
    <Card tint="accent">
      <Column gap={2}>
        <AnnouncedText variant="label">
          That sounds like a hard day
        </AnnouncedText>
        <Text tint="accent">
          You don’t have to get through it alone. There’s someone to talk to,
          day or night.
        </Text>
      </Column>
      <Button
        title="Get help now"
        variant="accent"
        compact
        onPress={() => navigation.navigate('HelpNow')}
      />
    </Card>
  );
};

/** The form's `mood`. The lowest one offers help. */
export const MoodPicker = () => {
  const styles = useStyles();
  const { value, onChange, error } = useFormField<number>('mood');

  return (
    <>
      <Row gap={6} align="stretch" role="radiogroup" aria-label="Mood">
        {MOOD_NAMES.map((name, index) => {
          const mood = LOWEST_MOOD + index;
          const isChosen = mood === value;

          return (
            <Touchable
              key={mood}
              role="radio"
              aria-label={`${name}, ${mood} of ${HIGHEST_MOOD}`}
              aria-checked={isChosen}
              onPress={() => onChange(mood)}
              style={[styles.arch, isChosen && styles.chosen]}
            >
              <MoodArt mood={mood} size={46} />
              <Text
                variant="strong"
                color={isChosen ? 'primaryInk' : 'ink'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {name}
              </Text>
              <Text variant="caption" color={isChosen ? 'primaryInk' : 'muted'}>
                {mood}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      {error ? (
        <AnnouncedText role="alert" color="danger">
          {error}
        </AnnouncedText>
      ) : null}
      {value === LOWEST_MOOD && <RoughDayHelp />}
    </>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  arch: {
    ...arch(66),
    flex: 1,
    alignItems: 'center',
    paddingTop: 12,
    paddingBottom: 9,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  chosen: {
    borderColor: colors.primary,
    backgroundColor: colors.primarySoft,
    boxShadow: `inset 0 0 0 1px ${colors.primary}`,
  },
}));
