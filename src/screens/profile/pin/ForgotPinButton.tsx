import { useState } from 'react';
import { Button } from '../../../components/Button';
import { SignOutSheet } from '../SignOutSheet';

export const ForgotPinButton = () => {
  const [isAsking, setIsAsking] = useState(false);

  return (
    <>
      <Button
        title="Forgot PIN"
        variant="text"
        compact
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <SignOutSheet
          title="Forgot your PIN?"
          message="Signing out removes the PIN. Then sign in again with your email, and choose a new one."
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
};
