import { hash } from '@node-rs/argon2';
import type { Context } from '../../server/src/context';
import { seedAccessLog } from './accessLog';
import { seedChart } from './chart';
import { seedChat } from './chat';
import { seedClinic } from './clinic';
import { seedCommunity } from './community';
import { seedHours } from './hours';
import { SAMPLE_PASSWORD } from './logins';
import { seedMembers } from './members';
import { seedPreparation } from './preparation';
import { sampleTools } from './sample';
import { seedSummaries } from './summaries';
import { seedVisits } from './visits';

/** A made-up clinic, dated from the clock's today. */
export const seedSampleClinic = async (context: Context) => {
  const sample = sampleTools(context);

  await seedClinic(sample);
  await seedHours(sample);
  await seedMembers(sample);
  await context.db
    .updateTable('users')
    .set({ passwordHash: await hash(SAMPLE_PASSWORD) })
    .execute();

  const visits = await seedVisits(sample);
  await seedPreparation(sample, visits);
  await seedChart(sample, visits);
  await seedSummaries(sample, visits);
  await seedChat(sample, visits);
  await seedCommunity(sample);
  await seedAccessLog(sample);

  return { ...sample, visits };
};
