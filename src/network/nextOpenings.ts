import type { NextOpenings } from '@andante/contract/booking';
import { useQuery } from '@tanstack/react-query';
import { useUser } from '../shared/hooks/useUser';
import { useHttp } from './client';

/** The soonest opening of each service in each mode, for the signed-in member or the one a coordinator names. */
export const useNextOpenings = (forMember?: { id: string; state: string }) => {
  const http = useHttp();
  const user = useUser();
  const query = { state: (forMember ?? user).state, memberId: forMember?.id };

  return useQuery({
    queryKey: ['slots', 'next', query],
    queryFn: () => http.get<NextOpenings>('/slots/next', query),
  });
};
