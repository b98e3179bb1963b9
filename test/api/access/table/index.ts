import { ACCOUNT } from './account';
import { BOOKING } from './booking';
import { CALLS } from './calls';
import { CHART } from './chart';
import { CHAT } from './chat';
import { COMMUNITY } from './community';
import { PROFILE } from './profile';
import type { Row } from './row';
import { SCHEDULE } from './schedule';
import { VISITS } from './visits';

export const TABLE: Row[] = [
  ...ACCOUNT,
  ...PROFILE,
  ...BOOKING,
  ...SCHEDULE,
  ...VISITS,
  ...CALLS,
  ...CHAT,
  ...CHART,
  ...COMMUNITY,
];

export const rowFor = (call: string): Row => {
  const row = TABLE.find(each => each.call === call);
  if (!row) {
    throw new Error(`The table has no row for ${call}`);
  }
  return row;
};

/** A call without the names of its parameters, which the table and OpenAPI choose differently. */
export const routeOf = (call: string) =>
  call.replace(/\/(:\w+|\{\w+\})/g, '/*');
