import type { Sample } from './sample';
import type { SampleVisits } from './visits';

export const seedPreparation = async (
  _sample: Sample,
  _visits: SampleVisits,
) => {};
