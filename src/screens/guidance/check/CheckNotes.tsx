import {
  COULD_BE_PREGNANT,
  URGENT_NEEDS,
  type UrgentNeedId,
} from '@andante/contract/guidance/urgentNeeds';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import { IconLine } from '../../../components/IconLine';

interface Props {
  signs: UrgentNeedId[];
  reasons?: string[];
}

/** The small print under what was asked. */
export const CheckNotes = ({ signs, reasons = [] }: Props) => {
  const asked = [...signs.map(id => URGENT_NEEDS[id].sign), ...reasons];
  const asksAboutPregnancy = asked.some(line =>
    /could be pregnant/i.test(line),
  );

  return (
    <>
      {asksAboutPregnancy && (
        <IconLine icon={Info}>{COULD_BE_PREGNANT}</IconLine>
      )}
      <IconLine icon={Lock}>These answers aren’t saved or sent.</IconLine>
    </>
  );
};
