import type { AuthTables } from '../auth/tables';
import type { BookingTables } from '../booking/tables';
import type { CallsTables } from '../calls/tables';
import type { CatalogTables } from '../catalog/tables';
import type { ChartTables } from '../chart/tables';
import type { ChatTables } from '../chat/tables';
import type { CommunityTables } from '../community/tables';
import type { NoticesTables } from '../notices/tables';
import type { PreparationTables } from '../preparation/tables';
import type { ScheduleTables } from '../schedule/tables';
import type { SummariesTables } from '../summaries/tables';

/** Every table, as server/migrations creates it, with its names in camel case. */
export interface Tables
  extends
    AuthTables,
    BookingTables,
    CallsTables,
    CatalogTables,
    ChartTables,
    ChatTables,
    CommunityTables,
    NoticesTables,
    PreparationTables,
    ScheduleTables,
    SummariesTables {}
