import type { PhotoSize } from '@andante/contract/photos';
import { addHours } from '@andante/contract/time';
import type { ExpressionBuilder } from 'kysely';
import { canCoordinate, canSeeRefill } from '../access';
import { audit } from '../audit';
import type { Caller, Context } from '../context';
import type { Tables } from '../database/tables';
import { notFound } from '../errors';
import { countTry, type Limit } from '../limits';
import { cleanPhoto } from './cleanPhoto';

export const UPLOADS: Limit = { name: 'photo', times: 60, minutes: 10 };
const UNSENT_PHOTO_HOURS = 24;

/** Safe to repeat. Nobody can see the photo until a message carries it. */
export const savePhoto = async (
  context: Context,
  caller: Pick<Caller, 'id'>,
  photoId: string,
  bytes: Buffer,
): Promise<void> => {
  await countTry(context, UPLOADS, caller.id);

  await context.db
    .insertInto('photos')
    .values({
      ...(await cleanPhoto(bytes)),
      id: photoId,
      uploaderId: caller.id,
      createdAt: context.clock.now(),
    })
    .onConflict(conflict => conflict.doNothing())
    .execute();
};

const messagesShowingIt = (eb: ExpressionBuilder<Tables, 'photos'>) =>
  eb
    .selectFrom('chatMessages')
    .select('memberId')
    .whereRef('photoId', '=', 'photos.id');

const refillsShowingIt = (eb: ExpressionBuilder<Tables, 'photos'>) =>
  eb
    .selectFrom('refillRequests')
    .select('memberId')
    .whereRef('drugLabelRef', '=', 'photos.id');

/** For those who may read a message or a refill that carries it. */
export const readPhoto = async (
  { db, clock }: Context,
  caller: Caller,
  photoId: string,
  size: PhotoSize,
): Promise<Buffer> => {
  const photo = await db
    .selectFrom('photos')
    .crossJoinLateral(eb =>
      messagesShowingIt(eb)
        .where(canCoordinate(caller, 'chatMessages.memberId'))
        .union(refillsShowingIt(eb).where(canSeeRefill(caller)))
        .as('withinReach'),
    )
    .select([size, 'memberId'])
    .where('photos.id', '=', photoId)
    .limit(1)
    .executeTakeFirstOrThrow(notFound);

  await audit(db, caller, {
    action: 'read',
    subject: caller.role === 'provider' ? 'refills' : 'thread',
    memberIds: [photo.memberId],
    at: clock.now(),
  });
  return photo[size];
};

/** Deletes uploads whose message never came. */
export const forgetUnsentPhotos = async ({
  db,
  clock,
}: Context): Promise<void> => {
  await db
    .deleteFrom('photos')
    .where('createdAt', '<', addHours(clock.now(), -UNSENT_PHOTO_HOURS))
    .where(eb => eb.not(eb.exists(messagesShowingIt(eb))))
    .where(eb => eb.not(eb.exists(refillsShowingIt(eb))))
    .execute();
};
