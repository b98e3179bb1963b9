import type { Page } from 'playwright-core';
import type { TestClinic } from '../../test/support/clinic';
import type { SampleName } from '../sample/sample';
import type { seedSampleClinic } from '../sample/seed';

/** What a file in scenes/ is handed: a sample clinic of its own, on Thursday 7 January 2027 at 2:22 PM. */
export interface Stage {
  clinic: TestClinic;
  sample: Awaited<ReturnType<typeof seedSampleClinic>>;
  /** Signed out without a name. */
  phoneOf(name?: SampleName): Promise<Page>;
  /** Takes the screen's picture in each theme and width. */
  shoot(page: Page, name: string): Promise<void>;
}
