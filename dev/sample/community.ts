import type { Sample } from './sample';

export const seedCommunity = async (_sample: Sample) => {};
