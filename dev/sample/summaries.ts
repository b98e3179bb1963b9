import type { Sample } from './sample';
import type { SampleVisits } from './visits';

export const seedSummaries = async (
  _sample: Sample,
  _visits: SampleVisits,
) => {};
