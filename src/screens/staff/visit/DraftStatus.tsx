import type { SavedDraft } from '@andante/contract/summaries';
import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Pencil from 'lucide-react-native/icons/pencil';
import { IconLine } from '../../../components/IconLine';
import { SplitRow } from '../../../components/Layout';
import { Link } from '../../../components/Link';
import { useIsOnline } from '../../../shared/hooks/useDevice';
import { messageOf } from '../../../utils/apiError';
import type { KeptDraft } from './useKeptDraft';

const SAVED_WORDS: Record<SavedDraft['state'], string> = {
  empty: 'Your draft saves as you type',
  unsent: 'Draft saved. Not sent yet.',
  sent: 'Summary sent. Your note is saved.',
  changed: 'Changes saved. Not sent yet.',
};

export const DraftStatus = ({
  kept,
  state,
}: {
  kept: KeptDraft;
  state: SavedDraft['state'];
}) => {
  const isOnline = useIsOnline();

  if (kept.isSaved) {
    return (
      <IconLine icon={state === 'empty' ? Pencil : Check} centered>
        {SAVED_WORDS[state]}
      </IconLine>
    );
  }
  if (!isOnline) {
    return (
      <IconLine icon={CloudOff} centered>
        Kept on this phone only, for now
      </IconLine>
    );
  }
  if (kept.error) {
    return (
      <SplitRow
        end={<Link title="Retry" label="Retry saving" onPress={kept.saveNow} />}
      >
        <IconLine icon={CloudOff} color="danger">
          Kept on this phone only. {messageOf(kept.error)}
        </IconLine>
      </SplitRow>
    );
  }
  return (
    <IconLine icon={Pencil} centered>
      Saving…
    </IconLine>
  );
};
