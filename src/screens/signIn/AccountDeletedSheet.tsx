import { AFTER_DELETION } from '@andante/contract/deletion';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { deletionSeen } from '../../shared/redux/reducers/sessionReducer';
import { useAppSelector } from '../../shared/redux/store';

/** Deleting an account ends on Welcome, so this says there that it worked. */
export const AccountDeletedSheet = () => {
  const dispatch = useDispatch();
  const wasJustDeleted = useAppSelector(state => state.session.wasJustDeleted);
  const close = () => dispatch(deletionSeen());

  if (!wasJustDeleted) {
    return null;
  }
  return (
    <Sheet
      title="Your account is deleted"
      onClose={close}
      footer={<Button title="Done" onPress={close} />}
    >
      <Text variant="reading">{AFTER_DELETION}</Text>
    </Sheet>
  );
};
