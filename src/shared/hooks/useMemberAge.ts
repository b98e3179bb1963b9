import { ageOn } from '@andante/contract/age';
import { useToday } from './useNow';
import { useUser } from './useUser';

/** Null for a coordinator, who doesn't see birth dates. The server still checks a service's lowest age. */
export const useMemberAge = (): number | null => {
  const { role, dateOfBirth } = useUser();
  const today = useToday();

  return role === 'member' && dateOfBirth ? ageOn(dateOfBirth, today) : null;
};
