import { role } from '@andante/contract/account';
import type { Context } from '../context';
import { announceChange, roleRoom } from '../realtime/rooms';

const EVERYONE = role.options.map(roleRoom);

export const announceToEditors = ({ io }: Context): void =>
  announceChange(io, ['editor'], [roleRoom('editor')]);

/** Only the phones that have this article open fetch anything. */
export const announceArticle = ({ io }: Context, articleId: string): void =>
  announceChange(io, ['articles', 'one', articleId], EVERYONE);
