import { COULD_BE_PREGNANT } from '@andante/contract/guidance/urgentNeeds';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import { IconLine } from '../../../components/IconLine';

export const CheckNotes = () => (
  <>
    <IconLine icon={Info}>{COULD_BE_PREGNANT}</IconLine>
    <IconLine icon={Lock}>
      These answers stay on this phone, and aren’t saved.
    </IconLine>
  </>
);
