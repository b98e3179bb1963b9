import { randomUUID } from 'node:crypto';
import { addHours } from '@andante/contract/time';
import { ALDER_HOUSE } from '../../../builders/catalog';
import { chartWriter, insertJournalEntries } from '../../../builders/chart';
import { insertArticle, insertComment } from '../../../builders/community';
import {
  blankImage,
  forward,
  requestRefill,
  say,
  upload,
} from '../../../support/chat';
import type { TestClinic } from '../../../support/clinic';
import { DETAILS } from '../table/details';
import { bodyOf } from './bodyOf';
import { addPeople, callersAmong, PASSWORD, type People } from './people';
import {
  addBookingUnderWay,
  addComingVisits,
  addCounseling,
  addPastVisits,
  addSchedule,
} from './visits';

const addChart = async (
  { context }: TestClinic,
  { member, provider }: People,
) => {
  const write = chartWriter(context, member.id, provider.id);
  const record = await write.record({
    kind: 'allergy',
    title: DETAILS.allergy.words,
  });
  const goal = await write.goal({ title: DETAILS.goal.words });
  const item = await write.item(goal, { text: DETAILS.actionItem.words });
  const caution = await write.caution(DETAILS.caution.words);

  const [entry] = await insertJournalEntries(context, member.id, [
    { text: DETAILS.sharedEntry.words },
    {
      text: DETAILS.privateEntry.words,
      sharedWithCareTeam: false,
      createdAt: addHours(context.clock.now(), -1),
    },
  ]);
  await bodyOf(member.put('/me/story', { history: DETAILS.story.words }));
  await bodyOf(
    member.put('/me/comfort', {
      choices: [],
      bodyWords: DETAILS.comfort.words,
    }),
  );

  return {
    record: record.id,
    goal: goal.id,
    actionItem: item.id,
    caution: caution.id,
    entry: entry.id,
  };
};

const addThread = async ({
  member,
  provider,
  coordinator,
  stranger,
}: People) => {
  const { photoId: chatPhoto } = await upload(member);
  await bodyOf(say(member, DETAILS.message.words, { photoId: chatPhoto }));

  const { photoId: labelPhoto } = await upload(member);
  const refill = await requestRefill(member, {
    refill: { medicationName: DETAILS.medicine.words, pharmacy: 'Fernhill' },
    photoId: labelPhoto,
  });
  await bodyOf(forward(coordinator, refill, provider));

  // Nobody is licensed in the stranger's state.
  const stranded = await requestRefill(stranger, {
    refill: { medicationName: 'Iron tablets', pharmacy: 'Fernhill' },
  });

  await bodyOf(
    coordinator.post(`/inbox/${member.id}/notes`, {
      id: randomUUID(),
      text: DETAILS.threadNote.words,
    }),
  );
  const savedReply = await bodyOf(
    coordinator.put(`/saved-replies/${randomUUID()}`, {
      title: 'Hello',
      text: 'How can I help?',
    }),
  );

  return {
    chatPhoto,
    labelPhoto,
    refill: refill.id,
    strandedRefill: stranded.id,
    savedReply: savedReply.id,
  };
};

const addCommunity = async (
  { context }: TestClinic,
  { member, stranger, editor }: People,
) => {
  const article = await insertArticle(context, { authorId: editor.id });
  const draft = await insertArticle(context, {
    authorId: editor.id,
    published: false,
  });
  const own = await insertComment(context, {
    articleId: article.id,
    userId: member.id,
  });
  const reported = await insertComment(context, {
    articleId: article.id,
    userId: stranger.id,
    needsReview: true,
  });

  await bodyOf(member.put(`/comments/${reported.id}/block`));
  const blocks = await bodyOf(member.get('/commenter-blocks'));

  return {
    article: article.id,
    draft: draft.id,
    membersComment: own.id,
    strangersComment: reported.id,
    block: blocks.items[0].id,
  };
};

/** The stranger's, so that signing in with them shows nothing of the member. */
const addCredentials = async (
  { visitor, mailbox }: TestClinic,
  { stranger: { email, session } }: People,
) => {
  await bodyOf(visitor.post('/auth/code', { email }));

  return {
    email,
    code: mailbox.codeFor(email),
    password: PASSWORD,
    refreshToken: session.tokens.refreshToken,
  };
};

/** One member with one of everything. `things` holds what the table's `:words` stand for. */
export const buildWorld = async (clinic: TestClinic) => {
  const people = await addPeople(clinic);
  const { member, otherMember, provider, otherProvider, coordinator } = people;
  await clinic.bookedVisit({
    member: otherMember,
    provider: otherProvider,
    startsInHours: 24,
  });

  const things: Record<string, string | Buffer> = {
    member: member.id,
    provider: provider.id,
    otherProvider: otherProvider.id,
    coordinator: coordinator.id,
    location: ALDER_HOUSE,
    newId: randomUUID(),
    seat: randomUUID(),
    jpeg: await blankImage().jpeg().toBuffer(),
    ...(await addComingVisits(clinic, people)),
    ...(await addPastVisits(clinic, people)),
    ...(await addCounseling(clinic, people)),
    ...(await addBookingUnderWay(people)),
    ...(await addSchedule(people)),
    ...(await addChart(clinic, people)),
    ...(await addThread(people)),
    ...(await addCommunity(clinic, people)),
    ...(await addCredentials(clinic, people)),
    session: (await bodyOf(member.get('/me/sessions')))[0].id,
    notice: (await bodyOf(member.get('/notices')))[0].id,
  };

  return { people, callers: callersAmong(people), things };
};

export type World = Awaited<ReturnType<typeof buildWorld>>;
