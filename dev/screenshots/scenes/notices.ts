import { queueNotice } from '../../../test/builders/notices';
import { see, tap } from '../../browser/openPhone';
import type { Stage } from '../stage';

export const scene = async ({ clinic, sample, phoneOf, shoot }: Stage) => {
  const noa = await sample.user('noa');
  await queueNotice(clinic.context, noa, {
    kind: 'summary_ready',
    visitId: sample.visits.noaFirstPeriodCare.id,
  });
  await queueNotice(clinic.context, noa, {
    kind: 'opening',
    serviceId: 'birth-control',
    state: 'NY',
    movingVisitId: null,
    opening: {
      providerId: await sample.idOf('okafor'),
      mode: 'virtual',
      locationId: null,
      start: sample.at(4, '10:00').toISOString(),
    },
  });

  const page = await phoneOf('noa');
  await see(page, 'A time has opened');
  await shoot(page, 'unread-on-home');

  await tap(page, /^A time has opened/);
  await tap(page, /^Confirm and pay/);
  await see(page, 'Reminders set');
  await shoot(page, 'reminders-set');
};
