import CloudOff from 'lucide-react-native/icons/cloud-off';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Note } from '../../components/Note';
import { useSignOut } from '../../network/signIn';
import { useAppSelector } from '../../shared/redux/store';
import { countOf } from '../../utils/words';

interface Props {
  title: string;
  message: string;
  onClose(): void;
}

/** Asks before signing out, and warns of work that exists only on this phone. */
export const SignOutSheet = (props: Props) => {
  const signOut = useSignOut();
  const unsentCount = useAppSelector(state => state.unsent.outbox.length);
  const hasDrafts = useAppSelector(
    state => Object.keys(state.unsent.drafts).length > 0,
  );

  return (
    <ConfirmSheet
      {...props}
      keepTitle="Stay signed in"
      confirmTitle={
        unsentCount > 0 || hasDrafts ? 'Discard and sign out' : 'Sign out now'
      }
      busy={signOut.isPending}
      error={signOut.error}
      onConfirm={signOut.mutate}
    >
      {unsentCount > 0 && (
        <Note
          icon={CloudOff}
          tint="danger"
          title={`${countOf(unsentCount, 'change hasn’t', 'changes haven’t')} been sent`}
        >
          Anything unsent is lost when you sign out. To keep it, stay signed in
          until it has gone through.
        </Note>
      )}
      {hasDrafts && (
        <Note
          icon={PencilLine}
          tint="accent"
          title="You have unfinished writing"
        >
          Drafts are kept only on this phone, and are erased when you sign out.
        </Note>
      )}
    </ConfirmSheet>
  );
};
