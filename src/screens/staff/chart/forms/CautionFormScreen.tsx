import { CAUTION_LENGTH, cautionInput } from '@andante/contract/plan';
import {
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { Chip } from '../../../../components/Chip';
import { useFormField } from '../../../../components/fields/FormFields';
import { FormScreen } from '../../../../components/fields/FormScreen';
import { TextField } from '../../../../components/fields/TextField';
import { Intro } from '../../../../components/Intro';
import { Row } from '../../../../components/Layout';
import { Note } from '../../../../components/Note';
import { useAddCaution } from '../../../../network/cautions';
import { useChart } from '../../../../network/chart';
import { formHandlers } from '../../../../utils/forms';

const COMMON_CAUTIONS = [
  'No weight goals',
  'No food or calorie tracking',
  'No new exercise targets',
];

const CautionField = () => {
  const { onChange, ...field } = useFormField<string>('text');

  return (
    <>
      <TextField
        {...field}
        label="Caution"
        hint="Say what to avoid. Leave out what was said in a visit."
        lines={3}
        limit={CAUTION_LENGTH}
        onChangeText={onChange}
      />
      {!field.value && (
        <Row wrap>
          {COMMON_CAUTIONS.map(text => (
            <Chip key={text} title={text} onPress={() => onChange(text)} />
          ))}
        </Row>
      )}
    </>
  );
};

export const CautionFormScreen = ({
  route,
}: StaticScreenProps<{ memberId: string }>) => {
  const { memberId } = route.params;
  const navigation = useNavigation();
  const member = useChart(memberId).data?.member;
  const addCaution = useAddCaution(memberId);

  const handlers = formHandlers(cautionInput, async caution => {
    await addCaution.mutateAsync(caution);
    navigation.goBack();
  });

  return (
    <FormScreen
      title="New caution"
      subtitle={member && `For ${member.name}`}
      saveTitle="Set caution"
      {...handlers}
    >
      <Intro
        title="Keep the team in step"
        message="Each colleague acknowledges a caution before they add to the plan."
      />
      <CautionField />
      <Note icon={EyeOff}>Cautions don’t appear in the member’s app.</Note>
    </FormScreen>
  );
};
