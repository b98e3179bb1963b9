import {
  enterWaitingRoom,
  openCallCheck,
  watchFrames,
} from '../../dev/browser/calls';
import { see, tap, type } from '../../dev/browser/openPhone';
import { insertTopics } from '../builders/topics';
import { IN_FIVE_MINUTES } from '../support/calls';
import { setUpJourney } from '../support/setUpJourney';

const { clinic, phoneOf } = setUpJourney();
const ANSWERED = 'Is an IUD right for me?';
const ANSWER = 'It could be. We compared both kinds.';
const LEFT_OVER = 'Why do I get headaches?';

const memberWaiting = async () => {
  const provider = await clinic.provider({ hours: {} });
  const { member, visit } = await clinic.bookedVisit({
    ...IN_FIVE_MINUTES,
    member: await clinic.memberWithCard(),
    provider,
  });
  await insertTopics(clinic.context, visit, [ANSWERED, LEFT_OVER]);

  const noa = await phoneOf(member);
  await enterWaitingRoom(noa);
  return { noa, provider };
};

const startCall = async doctor => {
  await openCallCheck(doctor);
  await tap(doctor, 'Start call');
};

const bothSeeVideo = async (...pages) =>
  (await Promise.all(pages.map(watchFrames))).every(width => width > 0);

test('a visit goes from the waiting room, through a dropped socket, to its summary and a follow-up', async () => {
  const { noa, provider } = await memberWaiting();
  const doctor = await phoneOf(provider);

  await see(doctor, /^Waiting$/);
  await startCall(doctor);
  expect(await bothSeeVideo(noa, doctor)).toBe(true);

  await tap(noa, 'Mute');
  await see(doctor, 'Noa · muted');

  await noa.context().setOffline(true);
  await see(noa, 'Reconnecting…');
  await noa.context().setOffline(false);
  await noa.getByText('Reconnecting…').waitFor({ state: 'detached' });
  await see(doctor, 'Noa · muted');
  expect(await bothSeeVideo(noa, doctor)).toBe(true);

  await tap(doctor, ANSWERED, 'checkbox');
  await noa.getByRole('checkbox', { name: ANSWERED, checked: true }).waitFor();

  await tap(doctor, 'End');
  await tap(doctor, 'End the visit for both');
  await tap(doctor, 'Write visit summary');
  await type(doctor, ANSWERED, ANSWER);
  await type(doctor, 'When to seek help', 'Call us if you have sudden pain.');
  await tap(doctor, 'In 6 weeks', 'radio');
  await tap(doctor, 'Review and send');
  await tap(doctor, 'Send to Noa');

  await tap(noa, 'See this visit');
  await tap(noa, /^After-visit summary/);
  await see(noa, ANSWER);
  await tap(noa, 'Book follow-up');
  await tap(noa, /Feb \d+ at .* with Dr. Okafor$/, 'radio');
  await tap(noa, 'Continue');
  await tap(noa, /^Confirm and pay/);
  await see(noa, 'You’re booked');
  await tap(noa, 'Add what I want to talk about');

  expect(await see(noa, LEFT_OVER)).toBe(LEFT_OVER);
});

test('video returns both ways when someone who left joins again', async () => {
  const { noa, provider } = await memberWaiting();
  const doctor = await phoneOf(provider);
  await startCall(doctor);
  await tap(doctor, 'End');
  await tap(doctor, 'Step away and rejoin later');
  await see(noa, 'Dr. Okafor has stepped away');

  await startCall(doctor);

  expect(await bothSeeVideo(noa, doctor)).toBe(true);
});

const videoIsLowAndLeft = () => {
  const { x, y } = document.querySelector('video').getBoundingClientRect();
  return x < 80 && y > 500;
};

test('the self view follows a drag', async () => {
  const { noa } = await memberWaiting();

  await noa.locator('video').hover();
  await noa.mouse.down();
  await noa.mouse.move(80, 600, { steps: 4 });
  await noa.mouse.up();

  // It springs the rest of the way.
  await expect(noa.waitForFunction(videoIsLowAndLeft)).resolves.toBeTruthy();
});
