import { COORDINATOR, MEMBER, PROVIDER, type Who } from './row';

const readBy = (words: string, ...readers: Who[]) => ({ words, readers });

/** What the world holds about the member, and the only callers whom any answer may tell. */
export const DETAILS = {
  email: readBy('noa.lindqvist@clinic.invalid', MEMBER, COORDINATOR),
  phone: readBy('+15185550142', MEMBER, PROVIDER, COORDINATOR),
  birthDate: readBy('2001-06-23', MEMBER, PROVIDER),
  cardToken: readBy('card_of_the_member'),

  reason: readBy('Spotting between periods', MEMBER, PROVIDER),
  answer: readBy('The patch gave me a rash', MEMBER, PROVIDER),
  topic: readBy('Would an IUD suit me', MEMBER, PROVIDER),
  story: readBy('Migraines since school', MEMBER, PROVIDER),
  comfort: readBy('Say chest, please', MEMBER, PROVIDER),
  summary: readBy('We chose the implant', MEMBER, PROVIDER),
  note: readBy('Suspect endometriosis', PROVIDER),

  counselingTopic: readBy('Panic attacks at night', MEMBER),
  counselingSummary: readBy('We practiced slow breathing', MEMBER),
  counselingNote: readBy('Screen for trauma next time'),

  allergy: readBy('Penicillin', MEMBER, PROVIDER),
  goal: readBy('Easier periods', MEMBER, PROVIDER),
  actionItem: readBy('Keep a pain diary', MEMBER, PROVIDER),
  caution: readBy('No weight goals', PROVIDER),
  sharedEntry: readBy('Cramps eased today', MEMBER, PROVIDER),
  privateEntry: readBy('Nobody knows I am late', MEMBER),

  message: readBy('It burns when I pee', MEMBER, COORDINATOR),
  threadNote: readBy('Never leave a voicemail', COORDINATOR),
  medicine: readBy('Norethindrone', MEMBER, PROVIDER, COORDINATOR),
};

export const detailsKeptFrom = (who: Who): string[] =>
  Object.values(DETAILS)
    .filter(({ readers }) => !readers.includes(who))
    .map(({ words }) => words);
