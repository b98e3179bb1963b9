import { randomUUID } from 'node:crypto';
import type { Message, MessageToSend, Thread } from '@andante/contract/chat';
import type { Refill } from '@andante/contract/refills';
import sharp from 'sharp';
import type { Person } from './person';

type WithId = { id: string };

export const REFILL = {
  medicationName: 'Norethindrone 0.35 mg',
  pharmacy: 'Fernhill Pharmacy',
};

export const say = (
  person: Person,
  text: string,
  more: Partial<MessageToSend> = {},
) => person.post('/thread/messages', { clientId: randomUUID(), text, ...more });

export const reply = (
  coordinator: Person,
  member: WithId,
  text: string,
  more?: Partial<MessageToSend>,
) => say(coordinator, text, { memberId: member.id, ...more });

export const threadOf = async (
  member: WithId,
  reader: Person,
): Promise<Thread> =>
  (await reader.get('/thread', { memberId: member.id })).body;

export const ownThread = (member: Person) => threadOf(member, member);

export const textsOf = (messages: Message[]) =>
  messages.map(message => message.text);

export const requestRefill = async (
  member: Person,
  more?: Partial<MessageToSend>,
): Promise<Refill> =>
  (await say(member, '', { refill: REFILL, ...more })).body.refill;

export const forward = (
  coordinator: Person,
  refill: WithId,
  provider: WithId,
) =>
  coordinator.post(`/refills/${refill.id}/forward`, {
    providerId: provider.id,
  });

export const decide = (
  provider: Person,
  refill: WithId,
  status: string,
  note?: string,
) => provider.post(`/refills/${refill.id}/decision`, { status, note });

export const blankImage = (width = 40, height = 30) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

export const upload = async (person: Person, bytes?: Buffer) => {
  const photoId = randomUUID();
  const answer = await person.request({
    method: 'PUT',
    url: `/photos/${photoId}`,
    headers: { 'content-type': 'image/jpeg' },
    body: bytes ?? (await blankImage().jpeg().toBuffer()),
  });

  return { ...answer, photoId };
};
