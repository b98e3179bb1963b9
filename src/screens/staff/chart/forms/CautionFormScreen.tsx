import { CAUTION_LENGTH, cautionInput } from '@andante/contract/plan';
import {
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { Form } from 'react-final-form';
import { Button } from '../../../../components/Button';
import { Chip } from '../../../../components/Chip';
import {
  FormError,
  FormLeaveGuard,
  FormText,
} from '../../../../components/fields/FormFields';
import { Header } from '../../../../components/Header';
import { Intro } from '../../../../components/Intro';
import { Row } from '../../../../components/Layout';
import { Note } from '../../../../components/Note';
import { Screen } from '../../../../components/Screen';
import { useAddCaution } from '../../../../network/cautions';
import { useChart } from '../../../../network/chart';
import { formHandlers } from '../../../../utils/forms';

const COMMON_CAUTIONS = [
  'No weight goals',
  'No food or calorie tracking',
  'No new exercise targets',
];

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
    <Form<{ text?: string }> {...handlers}>
      {({ form, values, handleSubmit, submitting }) => (
        <Screen
          header={
            <Header
              closes
              title="New caution"
              subtitle={member && `For ${member.name}`}
            />
          }
          footer={
            <>
              <FormError />
              <Button
                title="Set caution"
                busy={submitting}
                onPress={handleSubmit}
              />
            </>
          }
        >
          <Intro
            title="Keep the team in step"
            message="Each colleague acknowledges a caution before they add to the plan."
          />
          <FormText
            name="text"
            label="Caution"
            hint="Say what to avoid. Leave out what was said in a visit."
            lines={3}
            limit={CAUTION_LENGTH}
          />
          {!values?.text && (
            <Row wrap>
              {COMMON_CAUTIONS.map(text => (
                <Chip
                  key={text}
                  title={text}
                  onPress={() => form.change('text', text)}
                />
              ))}
            </Row>
          )}
          <Note icon={EyeOff}>Cautions don’t appear in the member’s app.</Note>
          <FormLeaveGuard />
        </Screen>
      )}
    </Form>
  );
};
