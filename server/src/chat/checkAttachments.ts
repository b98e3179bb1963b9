import type { MessageInput } from '@andante/contract/chat';
import { SERVICES } from '@andante/contract/services';
import { findService } from '../catalog/findService';
import type { Caller } from '../context';
import type { Db } from '../database/connect';
import { invalidField } from '../errors';

const requireOwnPhoto = (db: Db, caller: Caller, photoId: string) =>
  db
    .selectFrom('photos')
    .select('id')
    .where('id', '=', photoId)
    .where('uploaderId', '=', caller.id)
    .executeTakeFirstOrThrow(() =>
      invalidField('photoId', 'We couldn’t find that photo. Add it again.'),
    );

/** Refuses a photo, refill or suggested visit that this caller can't send. */
export const checkAttachments = async (
  db: Db,
  caller: Caller,
  { photoId, refill, suggestion }: MessageInput,
): Promise<void> => {
  if (refill && caller.role !== 'member') {
    throw invalidField('refill', 'Only a member can request a refill.');
  }
  if (suggestion && caller.role === 'member') {
    throw invalidField('suggestion', 'Only a coordinator can suggest a visit.');
  }

  if (photoId) {
    await requireOwnPhoto(db, caller, photoId);
  }
  if (suggestion) {
    const { serviceId, opening } = suggestion;
    const mode = opening?.mode ?? SERVICES[serviceId].modes[0];
    await findService(db, { serviceId, mode });
  }
};
