import {
  MAX_BODY_WORDS_LENGTH,
  MAX_STOP_SIGNAL_LENGTH,
  toggleChoice,
} from '@andante/contract/comfort';
import {
  COMFORT_CHOICES,
  type ComfortChoice,
  comfortChoice,
} from '@andante/contract/guidance/comfortChoices';
import { useField } from 'react-final-form';
import { shallowEqual } from 'react-redux';
import { ListCard } from '../../../components/Card';
import { CheckboxRow } from '../../../components/Choices';
import { FormText, useFormField } from '../../../components/fields/FormFields';
import { TextField } from '../../../components/fields/TextField';
import { Column } from '../../../components/Layout';
import { SectionHeader } from '../../../components/SectionHeader';

export const ComfortFields = () => {
  const { input } = useField<ComfortChoice[]>('choices', {
    isEqual: shallowEqual,
  });
  const stopSignal = useFormField<string>('stopSignal');

  const renderGroup = (title: string, isForExams: boolean) => (
    <Column gap={10}>
      <SectionHeader title={title} />
      <ListCard>
        {comfortChoice.options
          .filter(choice => COMFORT_CHOICES[choice].isForExams === isForExams)
          .map(choice => (
            <CheckboxRow
              key={choice}
              title={COMFORT_CHOICES[choice].name}
              subtitle={COMFORT_CHOICES[choice].meaning}
              checked={input.value.includes(choice)}
              onChange={() => input.onChange(toggleChoice(input.value, choice))}
            />
          ))}
      </ListCard>
    </Column>
  );

  return (
    <>
      {renderGroup('In any visit', false)}
      {(input.value.includes('stop_signal') || stopSignal.error) && (
        <TextField
          value={stopSignal.value}
          error={stopSignal.error}
          onChangeText={stopSignal.onChange}
          label="My stop signal"
          note="Optional"
          placeholder="I’ll raise my hand"
          limit={MAX_STOP_SIGNAL_LENGTH}
        />
      )}
      {renderGroup('If there’s an exam', true)}
      <FormText
        name="bodyWords"
        label="Words I use for my body"
        placeholder="Words to use, and any to leave out"
        lines={2}
        limit={MAX_BODY_WORDS_LENGTH}
      />
    </>
  );
};
