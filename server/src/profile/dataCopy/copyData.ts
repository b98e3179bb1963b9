import { readMe } from '../../account/readMe';
import type { Caller, Context } from '../../context';
import { countTry, type Limit } from '../../limits';
import { markup } from '../../pages/markup';
import { renderPage } from '../../pages/renderPage';
import { inFull } from '../../pages/inFull';
import {
  alertEntries,
  cardEntries,
  commentEntries,
  likeEntries,
  MAX_PHOTOS,
  messageEntries,
  photoEntries,
  refillEntries,
} from './activityEntries';
import {
  journalEntries,
  planEntries,
  profileEntries,
  recordEntries,
} from './chartEntries';
import type { Entry, Fact, ReadEntries } from './entry';
import { visitEntries } from './visitEntries';

export const DATA_COPIES: Limit = { name: 'data-copy', times: 10, minutes: 60 };

const SECTIONS: Record<string, ReadEntries> = {
  'About you': profileEntries,
  Visits: visitEntries,
  Records: recordEntries,
  'Care plan': planEntries,
  Journal: journalEntries,
  Messages: messageEntries,
  'Refill requests': refillEntries,
  Photos: photoEntries,
  'Saved cards': cardEntries,
  'Opening alerts': alertEntries,
  Comments: commentEntries,
  'Articles you liked': likeEntries,
};

const renderFact = ([label, value]: Fact) =>
  value ? markup`<dt>${label}</dt><dd>${value}</dd>` : null;

const renderEntry = (
  { title, at, facts, photo }: Entry,
  zone: string,
) => markup`
  <article>
    <h3>${title}</h3>
    ${at && markup`<small>${inFull(at, zone)}</small>`}
    <dl>${facts.map(renderFact)}</dl>
    ${photo && markup`<img alt="${title}" src="data:image/jpeg;base64,${photo.toString('base64')}">`}
  </article>`;

/** What the member can see in the app, as one page that opens anywhere and needs no connection. */
export const copyData = async (
  context: Context,
  caller: Caller,
): Promise<Buffer> => {
  await countTry(context, DATA_COPIES, caller.id);
  const { timezone: zone } = await readMe(context, caller);

  const sections = await Promise.all(
    Object.entries(SECTIONS).map(async ([title, readEntries]) => {
      const entries = await readEntries(context.db, caller.id);
      const cards = entries.map(entry => renderEntry(entry, zone));

      return cards.length > 0 ? markup`<h2>${title}</h2>${cards}` : null;
    }),
  );

  const body = markup`
    <p>Copied on ${inFull(context.clock.now(), zone)}. It holds your health details, so keep it somewhere private.</p>
    <p><small>Photos are small versions of your latest ${MAX_PHOTOS}. Staff’s own notes are left out. Ask the clinic for your full medical record.</small></p>
    ${sections}`;
  return Buffer.from(renderPage({ title: 'Your data', body }));
};
