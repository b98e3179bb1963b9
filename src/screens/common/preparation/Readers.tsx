import type { Visit } from '@andante/contract/visits';
import Eye from 'lucide-react-native/icons/eye';
import { IconLine } from '../../../components/IconLine';

// These speak only of staff, because we never promise a minor secrecy from a parent.
const readersOf = (visit?: Visit) => {
  if (!visit) {
    return 'Providers you book with can read this. Coordinators can’t.';
  }
  return visit.service.category === 'mental_health'
    ? `${visit.provider.shortName} and your other mental health providers can read this. Other staff can’t.`
    : `${visit.provider.shortName} and your other providers can read this. Coordinators can’t.`;
};

/** Who reads a form: one visit's, or without a visit, one that serves them all. */
export const Readers = ({ visit }: { visit?: Visit }) => (
  <IconLine icon={Eye}>{readersOf(visit)}</IconLine>
);
