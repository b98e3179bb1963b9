import type { Sample } from './sample';
import type { SampleVisits } from './visits';

export const seedChat = async (_sample: Sample, _visits: SampleVisits) => {};
