import type { HelplineId } from '../helplines';
import type { UrgentNeedId } from '../urgentNeeds';

export interface ServicePage {
  summary: string;
  covers: string[];
  /** What happens, in order. */
  steps: string[];
  /** Whether an exam is usual, and that it can be declined. */
  exam: string;
  prepare: string[];
  /** Preparation that only matters at the clinic. */
  prepareInPerson?: string[];
  /** Video or clinic, and why. */
  where: string;
  /** Video is allowed, but most people need the clinic. */
  bestInPerson?: boolean;
  /** Said beside a video opening, where no short check would catch it. */
  videoLimit?: string;
  notIncluded: string;
  urgentIf: UrgentNeedId[];
  /** Shown beside the openings, as it may change what or when someone books. */
  beforeBooking?: string;
  helplines?: HelplineId[];
}
