import { birthDateOn, onboardingInput } from '@andante/contract/account';
import { useState } from 'react';
import { Form } from 'react-final-form';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { FormError } from '../../components/fields/FormFields';
import { LookAbove } from '../../components/fields/LookAbove';
import { ProfileFields } from '../../components/fields/ProfileFields';
import { Header } from '../../components/Header';
import { Intro } from '../../components/Intro';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { useFinishOnboarding, useSignOut } from '../../network/signIn';
import { useDeviceZone } from '../../shared/hooks/useDevice';
import { useToday } from '../../shared/hooks/useNow';
import { formHandlers } from '../../utils/forms';
import { ConsentFields } from './ConsentFields';

const formOn = (today: string) =>
  onboardingInput.omit({ zone: true }).extend({
    dateOfBirth: birthDateOn(today),
  });

export const OnboardingScreen = () => {
  const zone = useDeviceZone();
  const today = useToday();
  const finish = useFinishOnboarding();
  const signOut = useSignOut();
  const [isLeaving, setIsLeaving] = useState(false);

  return (
    <Form
      {...formHandlers(formOn(today), values =>
        finish.mutateAsync({ ...values, zone }),
      )}
    >
      {({ handleSubmit, submitting, submitFailed, hasValidationErrors }) => (
        <Screen
          header={
            <Header title="About you" onBack={() => setIsLeaving(true)} />
          }
          footer={
            <>
              <FormError />
              {submitFailed && hasValidationErrors && <LookAbove />}
              <Button
                title="Finish setting up"
                busy={submitting}
                onPress={handleSubmit}
              />
            </>
          }
        >
          <Column gap={16}>
            <Intro
              title="Let’s start with you"
              message="A few details so your care fits from day one."
            />
            <ProfileFields />
            <ConsentFields />
          </Column>
          {isLeaving && (
            <ConfirmSheet
              title="Sign out?"
              message="What you entered here will be lost. You can sign in and finish any time."
              keepTitle="Keep setting up"
              confirmTitle="Sign out"
              busy={signOut.isPending}
              error={signOut.error}
              onConfirm={signOut.mutate}
              onClose={() => setIsLeaving(false)}
            />
          )}
        </Screen>
      )}
    </Form>
  );
};
