import { formatPhone } from '@andante/contract/formats';
import { RECORD_KINDS } from '@andante/contract/records';
import { STATE_NAMES } from '@andante/contract/states';
import { comfortFacts, type ReadEntries } from './entry';

export const profileEntries: ReadEntries = async (db, memberId) => {
  const member = await db
    .selectFrom('users')
    .leftJoin('memberStories', 'memberStories.memberId', 'id')
    .leftJoin('memberComfort', 'memberComfort.memberId', 'id')
    .select(['preferredName', 'pronouns', 'dateOfBirth', 'state'])
    .select(['email', 'phone', 'consentAt', 'termsVersion'])
    .select(['history', 'medicines', 'tried', 'preferences'])
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow();

  return [
    {
      title: member.preferredName,
      facts: [
        ['Pronouns', member.pronouns],
        ['Birth date', member.dateOfBirth],
        ['State', member.state && STATE_NAMES[member.state]],
        ['Email', member.email],
        ['Phone', member.phone && formatPhone(member.phone)],
        ['My history', member.history],
        ['My medicines', member.medicines],
        ['What I’ve tried', member.tried],
        ...comfortFacts(member.preferences),
      ],
    },
    {
      title: 'Agreed to the telehealth and privacy terms',
      at: member.consentAt,
      facts: [['Version', member.termsVersion]],
    },
  ];
};

export const recordEntries: ReadEntries = async (db, memberId) => {
  const records = await db
    .selectFrom('healthRecords')
    .innerJoin('users', 'users.id', 'createdBy')
    .selectAll('healthRecords')
    .select('preferredName as author')
    .where('memberId', '=', memberId)
    .where('retractedAt', 'is', null)
    .orderBy('kind')
    .orderBy('date', 'desc')
    .execute();

  return records.map(record => ({
    title: `${RECORD_KINDS[record.kind].one}: ${record.title}`,
    facts: [
      ['What it means', record.plainSummary],
      [RECORD_KINDS[record.kind].date, record.date],
      ['Severity', record.severity],
      ['Status', record.status],
      ['Added by', record.author],
    ],
  }));
};

export const planEntries: ReadEntries = async (db, memberId) => {
  const [goals, items] = await Promise.all([
    db
      .selectFrom('goals')
      .select(['id', 'title'])
      .where('memberId', '=', memberId)
      .where('retractedAt', 'is', null)
      .orderBy('position')
      .execute(),
    db
      .selectFrom('actionItems')
      .select(['goalId', 'text', 'dueDate', 'doneAt'])
      .where('memberId', '=', memberId)
      .where('retractedAt', 'is', null)
      .orderBy('position')
      .execute(),
  ]);

  return goals.map(goal => ({
    title: goal.title,
    facts: items
      .filter(item => item.goalId === goal.id)
      .map(({ text, dueDate, doneAt }) => [
        doneAt ? 'Done' : 'To do',
        dueDate ? `${text} (by ${dueDate})` : text,
      ]),
  }));
};

export const journalEntries: ReadEntries = async (db, memberId) => {
  const entries = await db
    .selectFrom('journalEntries')
    .select(['text', 'mood', 'sharedWithCareTeam', 'createdAt'])
    .where('memberId', '=', memberId)
    .orderBy('createdAt', 'desc')
    .execute();

  return entries.map(entry => ({
    title: `Mood: ${entry.mood} of 5`,
    at: entry.createdAt,
    facts: [[entry.sharedWithCareTeam ? 'Shared' : 'Private', entry.text]],
  }));
};
