import type { Role } from '@andante/contract/account';

export type VisitRoutes = {
  Visit: { visitId: string };
  Topics: { visitId: string };
  Summary: { visitId: string };
  MyStory: undefined;
  Comfort: { visitId?: string } | undefined;
  VisitBrief: { visitId: string };
  WriteSummary: { visitId: string };
};

export const visitScreens = (_role: Role) => null;
