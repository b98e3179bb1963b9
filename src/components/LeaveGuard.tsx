import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ConfirmSheet } from './ConfirmSheet';

interface Props {
  hasUnsavedWork: boolean;
  /** Goes back without asking, as when the thing being edited has been deleted. */
  leavesNow?: boolean;
  onDiscard?(): void;
}

/** Asks before the screen is left, by any way back, while it holds unsaved typing. */
export const LeaveGuard = ({ hasUnsavedWork, leavesNow, onDiscard }: Props) => {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedWork && !leavesNow, ({ data }) =>
    setLeaving(data.action),
  );

  useEffect(() => {
    if (leavesNow) {
      navigation.goBack();
    }
  }, [leavesNow, navigation]);

  return (
    leaving && (
      <ConfirmSheet
        title="Leave without saving?"
        message="What you changed here will be lost."
        keepTitle="Keep editing"
        confirmTitle="Discard changes"
        onClose={() => setLeaving(null)}
        onConfirm={() => {
          onDiscard?.();
          navigation.dispatch(leaving);
        }}
      />
    )
  );
};
