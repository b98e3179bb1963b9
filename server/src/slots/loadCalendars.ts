import type { ServiceId } from '@andante/contract/services';
import { MINUTE_MS } from '@andante/contract/time';
import { sql } from 'kysely';
import type { Db } from '../database/connect';
import type { Span } from './openStarts';
import type { WeeklyTime } from './wallClock';

/** The most that the database allows. */
export const LONGEST_VISIT_MINUTES = 240;
const LONGEST_REST_MINUTES = 120;
const REACH_MINUTES = LONGEST_VISIT_MINUTES + LONGEST_REST_MINUTES;

export interface Place {
  /** Null for virtual hours. */
  locationId: string | null;
  zone: string;
}

/** All that decides when one provider is free. */
export interface Calendar {
  providerId: string;
  restMinutes: number;
  serviceIds: ServiceId[];
  licensedStates: string[];
  weekly: (Place & WeeklyTime)[];
  blocks: (Place & { span: Span })[];
  /** With the holds that haven't lapsed. */
  visits: Span[];
  timeOff: Span[];
  /** When the first of those holds lapses. */
  nextLapseAt: Date | null;
}

export interface CalendarFilter {
  /** Everyone, if left out. */
  providerIds?: string[];
  /** Visits whose time counts as free. */
  ignoredVisitIds?: string[];
  period: Span;
  now: Date;
}

const SPAN = sql`array[(date_part('epoch', starts_at) / 60)::int, (date_part('epoch', ends_at) / 60)::int]`;
const PLACE = sql`'locationId', location_id, 'zone', coalesce(locations.timezone, providers.timezone)`;
const AT_OWN_PLACE = sql`(location_id is null or location_id = any(providers.location_ids))`;

const calendarQuery = ({
  providerIds,
  ignoredVisitIds = [],
  period,
  now,
}: CalendarFilter) => {
  const from = new Date((period[0] - REACH_MINUTES) * MINUTE_MS);
  const to = new Date((period[1] + REACH_MINUTES) * MINUTE_MS);

  return sql<Calendar>`
    select user_id as "providerId", rest_minutes as "restMinutes",
      to_json(service_ids) as "serviceIds", to_json(licensed_states) as "licensedStates",
      to_json(array(
        select json_build_object(${PLACE}, 'weekday', weekday, 'startMinute', start_minute, 'endMinute', end_minute)
        from weekly_hours left join locations on locations.id = location_id
        where provider_id = user_id and ${AT_OWN_PLACE}
      )) as weekly,
      to_json(array(
        select json_build_object(${PLACE}, 'span', ${SPAN})
        from availability_blocks left join locations on locations.id = location_id
        where provider_id = user_id and ends_at > ${from} and starts_at < ${to} and ${AT_OWN_PLACE}
      )) as blocks,
      to_json(array(
        select ${SPAN} from appointments
        where provider_id = user_id and status not in ('cancelled', 'released')
          and starts_at >= ${from} and starts_at < ${to}
          and (status != 'held' or hold_expires_at > ${now})
          and id != all(${ignoredVisitIds})
      )) as visits,
      to_json(array(
        select ${SPAN} from time_off where provider_id = user_id and ends_at > ${from} and starts_at < ${to}
      )) as "timeOff",
      (
        select min(hold_expires_at) from appointments
        where provider_id = user_id and status = 'held' and hold_expires_at > ${now}
      ) as "nextLapseAt"
    from providers
    where ${providerIds ? sql`user_id = any(${providerIds})` : sql`true`}
      and (select deleted_at is null from users where users.id = user_id)`;
};

// The query names its own columns, and the camel case plugin would copy every span.
export const loadCalendars = async (
  db: Db,
  filter: CalendarFilter,
): Promise<Calendar[]> =>
  (await calendarQuery(filter).execute(db.withoutPlugins())).rows;
