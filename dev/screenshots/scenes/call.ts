import type { Page } from 'playwright-core';
import {
  enterWaitingRoom,
  openCallCheck,
  watchFrames,
} from '../../browser/calls';
import { choose, see, tap } from '../../browser/openPhone';
import type { Stage } from '../stage';

const block = (page: Page, kinds: string[]) =>
  page.evaluate(blocked => {
    const { mediaDevices } = navigator;
    mediaDevices.getUserMedia = async (wanted = {}) => {
      if (
        Object.entries(wanted).some(
          ([kind, isWanted]) => isWanted && blocked.includes(kind),
        )
      ) {
        throw new DOMException('Permission denied', 'NotAllowedError');
      }
      return MediaDevices.prototype.getUserMedia.call(mediaDevices, wanted);
    };
  }, kinds);

const setPutAway = (page: Page, isPutAway: boolean) =>
  page.evaluate(value => {
    Object.defineProperty(document, 'hidden', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, isPutAway);

const saveState = async (member: Page, state: string) => {
  await choose(member, 'State', state);
  await tap(member, 'Save my state');
  await see(member, `You’re in ${state}`);
};

const shootObstacles = async (
  { shoot }: Stage,
  member: Page,
  provider: Page,
) => {
  await block(member, ['video']);
  await tap(member, 'Join');
  await see(member, 'can’t use your camera');
  await shoot(member, 'camera-denied');
  await tap(member, 'Back');

  await block(member, ['video', 'audio']);
  await tap(member, 'Join');
  await tap(member, 'Ask for a phone call');
  await shoot(member, 'phone-sheet');
  await tap(member, 'Call me at this number');
  await see(member, 'Expect a call');
  await shoot(member, 'both-denied-phone-asked');

  await tap(member, 'Change state');
  await shoot(member, 'state-sheet');
  await saveState(member, 'Wyoming');
  await shoot(member, 'state-mismatch');
  await openCallCheck(provider);
  await shoot(provider, 'provider-alerts');
  await tap(provider, 'Back');

  await tap(member, 'Change state');
  await saveState(member, 'New York');
  await tap(member, 'Cancel the phone call');
  await tap(member, 'Back');
  await block(member, []);
};

const shootWaiting = async ({ shoot, sample }: Stage, member: Page) => {
  await tap(member, 'Join');
  await member.locator('video').waitFor();
  await shoot(member, 'pre-join');
  await member.context().setOffline(true);
  await shoot(member, 'pre-join-offline');
  await member.context().setOffline(false);
  await tap(member, 'Back');

  await sample.db
    .updateTable('appointments')
    .set({ delayMinutes: 5 })
    .where('id', '=', sample.visits.noaToday.id)
    .execute();
  await member.reload();
  await enterWaitingRoom(member);
  await shoot(member, 'waiting-room');
  await tap(member, 'Leave');
  await shoot(member, 'leave-sheet');
  await tap(member, 'Stay here');
};

const shootCall = async ({ shoot }: Stage, member: Page, provider: Page) => {
  await openCallCheck(provider);
  await tap(provider, 'Start call');
  await watchFrames(member);
  await provider.getByRole('checkbox').first().click();
  await shoot(member, 'in-call');

  await tap(member, 'Mute');
  await tap(member, 'Turn camera off');
  await tap(member, /^Your topics/);
  await shoot(member, 'muted-topics-open');
  await shoot(provider, 'other-side-muted');

  await setPutAway(provider, true);
  await shoot(member, 'other-side-paused');
  await setPutAway(provider, false);

  await member.context().setOffline(true);
  await shoot(member, 'reconnecting');
  await member.context().setOffline(false);
};

const shootEndings = async (
  { shoot, phoneOf }: Stage,
  member: Page,
  provider: Page,
) => {
  const tablet = await phoneOf('noa');
  await tap(tablet, 'Join');
  await tap(tablet, 'Join visit');
  await see(member, 'This device left the call');
  await shoot(member, 'taken-over');

  await tap(tablet, 'End');
  await tap(tablet, 'Leave for now');
  await see(provider, 'has stepped away');
  await shoot(provider, 'member-stepped-away');

  await tap(member, 'Join here instead');
  await tap(member, 'Join visit');
  await tap(provider, 'End');
  await shoot(provider, 'end-sheet');
  await tap(provider, 'End the visit for both');
  await see(member, 'Your visit has ended');
  await shoot(member, 'ended');
  await shoot(provider, 'ended-provider');
};

export const scene = async (stage: Stage) => {
  const provider = await stage.phoneOf('okafor');
  const member = await stage.phoneOf('noa');

  await shootObstacles(stage, member, provider);
  await shootWaiting(stage, member);
  await shootCall(stage, member, provider);
  await shootEndings(stage, member, provider);
};
