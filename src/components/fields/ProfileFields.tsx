import { STATE_NAMES } from '@andante/contract/states';
import { useState } from 'react';
import { View } from 'react-native';
import { useToday } from '../../shared/hooks/useNow';
import { Row } from '../Layout';
import { useShareOfRow } from '../textScale';
import { FormDate, FormSelect, FormText, useFormField } from './FormFields';
import { SelectField } from './SelectField';
import { TextField } from './TextField';

export const STATE_OPTIONS = Object.entries(STATE_NAMES).map(
  ([value, label]) => ({ value, label }),
);

const USUAL_PRONOUNS = [
  'she/her',
  'she/they',
  'they/them',
  'he/they',
  'he/him',
];
const OWN_WORDS = 'own words';
const UNSAID = 'unsaid';
const PRONOUN_OPTIONS = [
  ...USUAL_PRONOUNS.map(value => ({ value, label: value })),
  { value: OWN_WORDS, label: 'My own' },
  { value: UNSAID, label: 'Leave out' },
];

/** With less room than this, birth date and pronouns take a line each. */
const HALF_WIDTH = 160;

/** A member's name, birth date, pronouns, state and phone, inside a form. */
export const ProfileFields = () => {
  const today = useToday();
  const half = useShareOfRow(HALF_WIDTH);
  const pronouns = useFormField<string>('pronouns');
  const [choice, setChoice] = useState<string | null>(null);
  const savedChoice =
    !pronouns.value || USUAL_PRONOUNS.includes(pronouns.value)
      ? pronouns.value
      : OWN_WORDS;
  const shownChoice = choice ?? savedChoice;

  const choosePronouns = (chosen: string) => {
    setChoice(chosen);
    pronouns.onChange(USUAL_PRONOUNS.includes(chosen) ? chosen : '');
  };

  return (
    <>
      <FormText
        name="preferredName"
        label="Preferred name"
        autoComplete="given-name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Row gap={12} align="flex-start" wrap>
        <View style={half}>
          <FormDate
            name="dateOfBirth"
            label="Birth date"
            latest={today}
            opensAt="2000-01-01"
          />
        </View>
        <View style={half}>
          <SelectField
            label="Pronouns"
            note="Optional"
            options={PRONOUN_OPTIONS}
            value={shownChoice}
            onChange={choosePronouns}
          />
        </View>
      </Row>
      {shownChoice === OWN_WORDS && (
        <TextField
          label="Your pronouns"
          value={pronouns.value}
          error={pronouns.error}
          onChangeText={pronouns.onChange}
          autoCapitalize="none"
          autoCorrect={false}
          onFocus={() => setChoice(OWN_WORDS)}
        />
      )}
      <FormSelect
        name="state"
        label="State"
        hint="So we show providers licensed where you live."
        options={STATE_OPTIONS}
        searchable
      />
      <FormText
        name="phone"
        label="Phone for reminders"
        note="Optional"
        inputMode="tel"
        autoComplete="tel"
      />
    </>
  );
};
