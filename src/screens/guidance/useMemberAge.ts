import { ageOn } from '@andante/contract/age';
import { useToday } from '../../shared/hooks/useNow';
import { useUser } from '../../shared/hooks/useUser';

/** Null for a coordinator, who doesn't see birth dates. The server still checks a service's lowest age. */
export const useMemberAge = (): number | null => {
  const { role, dateOfBirth } = useUser();
  const today = useToday();

  return role === 'member' && dateOfBirth ? ageOn(dateOfBirth, today) : null;
};
