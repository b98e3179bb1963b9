import type { Role } from '@andante/contract/account';

export type CommunityRoutes = { Article: { articleId: string } };

export const communityScreens = (_role: Role) => null;
