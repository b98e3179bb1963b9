import { AFTER_DELETION } from '@andante/contract/deletion';
import { useDispatch } from 'react-redux';
import { emptyAllClearArt } from '../../assets/art/scenes';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { HillHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { deletionSeen } from '../../shared/redux/reducers/sessionReducer';

/** Not a sheet, since iOS can't open one while the sheet that asked is still closing. */
export const AccountDeletedScreen = () => {
  const dispatch = useDispatch();

  return (
    <Screen
      hero={<HillHeader title="Take care" />}
      footer={<Button title="Done" onPress={() => dispatch(deletionSeen())} />}
    >
      <EmptyState
        art={emptyAllClearArt}
        title="Your account is deleted"
        message={AFTER_DELETION}
      />
    </Screen>
  );
};
