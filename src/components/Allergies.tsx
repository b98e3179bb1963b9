import { type Allergy, SEVERITY_NAMES } from '@andante/contract/records';
import ShieldQuestion from 'lucide-react-native/icons/shield-question-mark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { countOf } from '../utils/words';
import { IconLine } from './IconLine';
import { Column } from './Layout';
import { Note } from './Note';
import { Tag } from './Tag';

interface Props {
  allergies: Allergy[];
}

/** "Penicillin allergy", whether or not the provider typed the second word. */
const nameOf = ({ title }: Allergy) =>
  /allerg/i.test(title) ? title : `${title} allergy`;

/** A member's active allergies, for a provider. An empty list says so: it does not mean that there are none. */
export const Allergies = ({ allergies }: Props) => {
  if (allergies.length === 0) {
    return <IconLine icon={ShieldQuestion}>No allergies recorded</IconLine>;
  }

  return (
    <Column gap={8}>
      {allergies.map(allergy => (
        <Note
          key={allergy.id}
          icon={TriangleAlert}
          tint="danger"
          title={
            allergy.severity
              ? `${nameOf(allergy)} · ${SEVERITY_NAMES[allergy.severity]}`
              : nameOf(allergy)
          }
        >
          {allergy.plainSummary}
        </Note>
      ))}
    </Column>
  );
};

/** Goes beside a member's name. Draws nothing without an allergy. */
export const AllergyTag = ({ allergies }: Props) =>
  allergies.length > 0 && (
    <Tag
      tint="danger"
      icon={TriangleAlert}
      title={
        allergies.length === 1
          ? nameOf(allergies[0])
          : countOf(allergies.length, 'allergy', 'allergies')
      }
    />
  );
