import type { OpenHours } from '@andante/contract/catalog';
import type { Category, ServiceId } from '@andante/contract/services';
import type { Generated, JSONColumnType } from 'kysely';

export interface CatalogTables {
  clinic: {
    onlyRow: Generated<boolean>;
    name: string;
    phone: string;
    timezone: string;
    chatHours: JSONColumnType<OpenHours[]>;
  };
  services: {
    id: ServiceId;
    category: Category;
    durationMin: number;
    priceCents: number;
    minAge: Generated<number>;
    offered: Generated<boolean>;
  };
  locations: {
    id: Generated<string>;
    name: string;
    addressText: string;
    timezone: string;
    closedAt: Date | null;
  };
  providers: {
    userId: string;
    shortName: string;
    title: string;
    bio: Generated<string>;
    timezone: string;
    restMinutes: Generated<number>;
    prescribes: Generated<boolean>;
    serviceIds: ServiceId[];
    locationIds: string[];
    licensedStates: string[];
  };
}
