import { countsAsCare } from '../access';
import type { Db } from '../database/connect';
import { userRoom } from '../realtime/rooms';

/** The socket rooms of the providers who can see a member's chart. */
export const careTeamRooms = async (
  db: Db,
  memberId: string,
): Promise<string[]> => {
  const team = await db
    .selectFrom('appointments')
    .innerJoin('users', 'users.id', 'providerId')
    .select('providerId')
    .distinct()
    .where('memberId', '=', memberId)
    .where(countsAsCare('status'))
    .where('role', '=', 'provider')
    .execute();

  return team.map(({ providerId }) => userRoom(providerId));
};
