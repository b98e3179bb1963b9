import type { Visit } from '@andante/contract/visits';
import { useIsMember } from '../../shared/hooks/useUser';

/** Whoever is at the other end of the call. */
export const useOtherPerson = ({ member, provider }: Visit) =>
  useIsMember() ? provider : { ...member, shortName: member.name };
