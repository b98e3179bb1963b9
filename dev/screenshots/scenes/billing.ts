import { createClinicBilling } from '../../../server/src/payments/clinicBilling';
import { see, tap } from '../../browser/openPhone';
import type { Stage } from '../stage';
import { shootCases } from './notLoaded';
import { reviewSoonest } from './payments';

const beBilled = async ({ clinic, phoneOf, shoot }: Stage) => {
  Object.assign(clinic.gateway, createClinicBilling(clinic.db, clinic.clock));

  const page = await phoneOf('wren');
  await tap(page, 'Profile and settings');
  await tap(page, /^Your clinic bill/);
  await see(page, 'Nothing billed yet');
  await shoot(page, 'bill-empty');
  await page.reload();

  await tap(page, 'Book a visit');
  await reviewSoonest(page);
  await shoot(page, 'confirm-billed');
  await tap(page, /^Confirm and book/);
  await tap(page, 'Go to my visits');
  await tap(page, /^Birth control, /);
  await tap(page, 'Your bill');
  await see(page, 'For your balance');
  await shoot(page, 'bill');
};

export const scene = async (stage: Stage) => {
  await beBilled(stage);
  await shootCases(stage, 'wren', [
    {
      screen: 'bill',
      request: /\/bill$/,
      taps: [/^Profile/, /^Your clinic bill/],
    },
  ]);
};
