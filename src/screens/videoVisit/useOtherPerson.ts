import type { Visit } from '@andante/contract/visits';
import { useUser } from '../../shared/hooks/useUser';

export const useIsMember = () => useUser().role === 'member';

/** Whoever is at the other end of the call. */
export const useOtherPerson = ({ member, provider }: Visit) =>
  useIsMember() ? provider : { ...member, shortName: member.name };
