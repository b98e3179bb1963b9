import type { ServiceId } from '@andante/contract/services';
import { MINUTE_MS } from '@andante/contract/time';
import { sql } from 'kysely';
import type { Db } from '../database/connect';
import type { Span } from './openStarts';
import type { WeeklyTime } from './wallClock';

/** The longest visit and the longest rest that the database allows. */
const REACH_MINUTES = 240 + 120;

export interface Place {
  /** Null for virtual hours. */
  locationId: string | null;
  zone: string;
}

/** All that decides one provider's openings for one member. */
export interface Calendar {
  providerId: string;
  restMinutes: number;
  serviceIds: ServiceId[];
  licensedStates: string[];
  weekly: (Place & WeeklyTime)[];
  blocks: (Place & { span: Span })[];
  visits: Span[];
  /** Time off, and the member's own visits with anyone. */
  unavailable: Span[];
}

export interface CalendarFilter {
  memberId: string;
  serviceIds: ServiceId[];
  providerId?: string;
  movingVisitId?: string;
  period: Span;
  now: Date;
}

const SPAN = sql`array[(date_part('epoch', starts_at) / 60)::int, (date_part('epoch', ends_at) / 60)::int]`;
const PLACE = sql`'locationId', location_id, 'zone', coalesce(locations.timezone, providers.timezone)`;
const AT_OWN_PLACE = sql`(location_id is null or location_id = any(providers.location_ids))`;

const calendarQuery = ({
  memberId,
  serviceIds,
  providerId,
  movingVisitId,
  period,
  now,
}: CalendarFilter) => {
  const from = new Date((period[0] - REACH_MINUTES) * MINUTE_MS);
  const to = new Date((period[1] + REACH_MINUTES) * MINUTE_MS);

  // The member's own hold takes no time from them, since their next hold replaces it.
  const takesTime = sql`status not in ('cancelled', 'released')
    and starts_at >= ${from} and starts_at < ${to}
    and (status != 'held' or (hold_expires_at > ${now} and member_id != ${memberId}))
    and id is distinct from ${movingVisitId ?? null}::uuid`;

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
        select ${SPAN} from appointments where provider_id = user_id and ${takesTime}
      )) as visits,
      to_json(
        array(select ${SPAN} from time_off where provider_id = user_id and ends_at > ${from} and starts_at < ${to})
        || array(select ${SPAN} from appointments where member_id = ${memberId} and ${takesTime})
      ) as unavailable
    from providers
    where service_ids && ${serviceIds}::text[]
      and ${providerId ? sql`user_id = ${providerId}` : sql`true`}
      and (select deleted_at is null from users where users.id = user_id)`;
};

// The query names its own columns, and the camel case plugin would copy every span.
export const loadCalendars = async (
  db: Db,
  filter: CalendarFilter,
): Promise<Calendar[]> =>
  (await calendarQuery(filter).execute(db.withoutPlugins())).rows;
