import type { Mode } from '@andante/contract/services';
import type { Generated } from 'kysely';

export interface ScheduleTables {
  weeklyHours: {
    id: Generated<string>;
    providerId: string;
    weekday: number;
    startMinute: number;
    endMinute: number;
    mode: Mode;
    locationId: string | null;
  };
  availabilityBlocks: {
    id: Generated<string>;
    providerId: string;
    startsAt: Date;
    endsAt: Date;
    mode: Mode;
    locationId: string | null;
  };
  timeOff: {
    id: Generated<string>;
    providerId: string;
    startsAt: Date;
    endsAt: Date;
  };
}
