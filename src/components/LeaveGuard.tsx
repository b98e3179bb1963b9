import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmSheet } from './ConfirmSheet';

/** Asks before the screen is left, by any way back, while it holds unsaved typing. */
export const LeaveGuard = ({ hasUnsavedWork }: { hasUnsavedWork: boolean }) => {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedWork, ({ data }) => setLeaving(data.action));

  return (
    leaving && (
      <ConfirmSheet
        title="Leave without saving?"
        message="What you changed here will be lost."
        keepTitle="Keep editing"
        confirmTitle="Discard changes"
        onClose={() => setLeaving(null)}
        onConfirm={() => navigation.dispatch(leaving)}
      />
    )
  );
};
