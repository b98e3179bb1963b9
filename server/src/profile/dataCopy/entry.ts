import { type Comfort } from '@andante/contract/comfort';
import { COMFORT_CHOICES } from '@andante/contract/guidance/comfortChoices';
import type { Db } from '../../database/connect';

/** A label and its value. One without a value is left out. */
export type Fact = [label: string, value: string | null | undefined];

/** One card of the copy: a visit, a record, a message. */
export interface Entry {
  title: string;
  at?: Date | null;
  facts: Fact[];
  /** A JPEG. */
  photo?: Buffer;
}

export type ReadEntries = (db: Db, memberId: string) => Promise<Entry[]>;

/** A stored status such as `sent_to_provider`, in words. */
export const inWords = (status: string) => status.replaceAll('_', ' ');

export const comfortFacts = (comfort: Comfort | null): Fact[] => [
  [
    'Comfort preferences',
    comfort?.choices.map(choice => COMFORT_CHOICES[choice].name).join(', '),
  ],
  ['Stop signal', comfort?.stopSignal],
  ['Words for my body', comfort?.bodyWords],
];
