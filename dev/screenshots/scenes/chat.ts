import { cancel } from '../../../test/support/booking';
import { signIn } from '../../../test/support/person';
import { openTab, see, tap, type } from '../../browser/openPhone';
import { pickPhoto } from '../../browser/pickPhoto';
import type { SampleName } from '../../sample/sample';
import type { Stage } from '../stage';

const openChat = async ({ phoneOf }: Stage, name: SampleName) => {
  const page = await phoneOf(name);
  await openTab(page, 'Chat');
  return page;
};

const conversation = async (stage: Stage) => {
  const { shoot } = stage;
  const page = await openChat(stage, 'noa');
  await see(page, 'Sleep management');
  await shoot(page, 'thread');

  await tap(page, 'Photo from Noa');
  await shoot(page, 'photo');
  await tap(page, 'Close photo');

  await tap(page, 'Prescription refill');
  await type(page, 'Medication name', 'Norethindrone 0.35 mg');
  await shoot(page, 'refill-form');
  await tap(page, 'Close');
  await tap(page, 'Which visit do I need?');
  await shoot(page, 'which-visit');
  await tap(page, 'Close');

  await tap(page, 'Add a photo');
  await shoot(page, 'add-photo');
  await pickPhoto(page);
  await type(
    page,
    'Message',
    'Here is the label. I read about it at https://medlineplus.gov and have a few questions.',
  );
  await shoot(page, 'composing');
  await tap(page, 'Add a photo');
  await pickPhoto(page, Buffer.from('not a photo'));
  await tap(page, 'Send');
  await see(page, 'Not sent');

  await page.context().setOffline(true);
  await type(page, 'Message', 'Thank you! Are there evening times?');
  await tap(page, 'Send');
  await shoot(page, 'refused-and-queued');
};

export const scene = async (stage: Stage) => {
  const { clinic, sample, shoot } = stage;
  await conversation(stage);

  const declined = await openChat(stage, 'dee');
  await see(declined, 'Next step');
  await shoot(declined, 'refill-declined');

  const tess = await stage.phoneOf('tess');
  await tap(tess, /^Ari/);
  const ari = await openChat(stage, 'ari');
  await cancel(
    await signIn(clinic, await sample.user('tess')),
    sample.visits.ariLater,
    { waiveReason: 'Unwell' },
  );
  await see(ari, 'Visit cancelled');
  await type(tess, 'Message', 'That’s done');
  await see(ari, 'Tess is typing');
  await shoot(ari, 'booking-and-typing');

  const noPhoto = await stage.phoneOf('noa');
  await noPhoto.route('**/photos/**', route => route.abort());
  await openTab(noPhoto, 'Chat');
  await noPhoto.getByLabel(/^Photo from Noa, not loaded/).waitFor();
  await shoot(noPhoto, 'photo-failed');

  clinic.clock.advance({ hours: 6 });
  const empty = await openChat(stage, 'jules');
  await see(empty, 'A person will answer');
  await shoot(empty, 'empty-after-hours');
};
