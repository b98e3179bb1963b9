import { randomUUID } from 'node:crypto';
import {
  MAX_SEQUENCE,
  messageInput,
  type MessageToSend,
} from '@andante/contract/chat';
import type { DecisionInput } from '@andante/contract/refills';
import { addMinutes } from '@andante/contract/time';
import { addNote } from '../../server/src/chat/inbox/notes';
import { saveReply } from '../../server/src/chat/inbox/savedReplies';
import { markThreadRead } from '../../server/src/chat/markThreadRead';
import { sendMessage } from '../../server/src/chat/sendMessage';
import { savePhoto } from '../../server/src/photos/photos';
import {
  decideRefill,
  forwardRefill,
} from '../../server/src/refills/changeRefill';
import { drawPillPack } from './pillPack';
import type { Sample, SampleName } from './sample';
import type { SampleVisits } from './visits';

const DAY = 24 * 60;
const FERNHILL = 'Fernhill Pharmacy';

const SAVED_REPLIES = {
  'Refill sent on':
    'I’ve sent your refill to your provider. You’ll see their answer on the card in this chat.',
  'Getting started':
    'Welcome! Tell me a little about what brings you here, and I’ll suggest a first visit. There’s no rush.',
  'Changing a visit':
    'You can move or cancel a visit for free until 24 hours before it starts. Would you like me to do it for you?',
};

/** Someone using the real actions, some minutes ago. */
const actor = async (sample: Sample, name: SampleName, minutesAgo: number) => {
  const { id, role } = await sample.user(name);
  const caller = { id, role, sessionId: randomUUID() };
  const context = {
    ...sample.context,
    clock: { now: () => addMinutes(sample.now, -minutesAgo) },
  };

  const reads = (memberId?: string) =>
    markThreadRead(context, caller, { memberId, sequence: MAX_SEQUENCE });
  const says = async (text: string, more: Partial<MessageToSend> = {}) => {
    await reads(more.memberId);
    const input = messageInput.parse({ clientId: randomUUID(), text, ...more });
    return sendMessage(context, caller, input);
  };

  return {
    reads,
    says,
    requests: async (
      medicationName: string,
      pharmacy: string,
      photoId?: string,
    ) => {
      const { refill } = await says('', {
        refill: { medicationName, pharmacy },
        photoId,
      });
      return String(refill?.id);
    },
    uploads: async () => {
      const photoId = randomUUID();
      await savePhoto(context, caller, photoId, await drawPillPack());
      return photoId;
    },
    forwards: async (refillId: string, to: SampleName) =>
      forwardRefill(context, caller, refillId, await sample.idOf(to)),
    decides: (refillId: string, decision: DecisionInput) =>
      decideRefill(context, caller, refillId, decision),
    notes: (memberId: string, text: string) =>
      addNote(context, caller, memberId, { id: randomUUID(), text }),
  };
};

const seedNoa = async (sample: Sample) => {
  const memberId = await sample.idOf('noa');

  const greeting = await actor(sample, 'tess', 3 * DAY);
  await greeting.says(
    'Hi Noa, I’m here for refills, booking or anything you’re unsure about.',
    { memberId },
  );
  await greeting.notes(
    memberId,
    'Works late shifts. Prefers messages to calls.',
  );

  const noa = await actor(sample, 'noa', 33);
  const refillId = await noa.requests('Norethindrone 0.35 mg', FERNHILL);
  await noa.says('My last pack. Also, I’m barely sleeping.', {
    photoId: await noa.uploads(),
  });

  const tess = await actor(sample, 'tess', 18);
  await tess.forwards(refillId, 'okafor');
  await tess.says(
    'Your refill is with Dr. Okafor. I’m sorry about the sleep, Noa. This could help.',
    {
      memberId,
      suggestion: { serviceId: 'sleep' },
    },
  );
};

const seedDecidedRefill = async (
  sample: Sample,
  name: SampleName,
  medicationName: string,
  decision: DecisionInput,
) => {
  const member = await actor(sample, name, 2 * DAY);
  const refillId = await member.requests(medicationName, FERNHILL);

  const omar = await actor(sample, 'omar', 2 * DAY - 12);
  await omar.forwards(refillId, 'okafor');
  await omar.says(SAVED_REPLIES['Refill sent on'], {
    memberId: await sample.idOf(name),
  });

  const provider = await actor(sample, 'okafor', 2 * DAY - 90);
  await provider.decides(refillId, decision);
};

const seedWaiting = async (sample: Sample) => {
  const wren = await actor(sample, 'wren', 48);
  await wren.says('Which visit do I need for spotting?');

  const ari = await actor(sample, 'ari', 21);
  await ari.says('Could you book my follow-up?');

  const camille = await actor(sample, 'camille', 6);
  await camille.requests(
    'Drospirenone 4 mg',
    'Oak & Pine',
    await camille.uploads(),
  );
};

export const seedChat = async (sample: Sample, visits: SampleVisits) => {
  await seedNoa(sample);
  await seedDecidedRefill(sample, 'ari', 'Metformin 500 mg', {
    status: 'approved',
    note: null,
  });
  await seedDecidedRefill(sample, 'dee', 'Fluconazole 150 mg', {
    status: 'declined',
    note: 'I’d like to see you before another dose. Please book a Vaginal health visit.',
  });
  await seedWaiting(sample);
  await sample.db
    .updateTable('appointments')
    .set({ changeUnseenSince: addMinutes(sample.now, -95) })
    .where('id', '=', visits.priyaNextWeek.id)
    .execute();

  for (const [title, text] of Object.entries(SAVED_REPLIES)) {
    await saveReply(sample.context, { id: randomUUID(), title, text });
  }
};
