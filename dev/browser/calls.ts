import type { Page } from 'playwright-core';
import { see, tap } from './openPhone';

export const THEIR_VIDEO = 'video[data-side="other"]';

export const enterWaitingRoom = async (member: Page) => {
  await tap(member, 'Join');
  await tap(member, 'Join visit');
  await see(member, 'Waiting room');
};

/** Takes a provider from their day to the check before the call, with the camera running. */
export const openCallCheck = async (provider: Page) => {
  await tap(provider, /^(Start|Rejoin) call$/);
  await provider.locator('video[data-side="own"]').waitFor();
};

/** Waits for ten more frames of the other side's video to be decoded, and gives their width. */
export const watchFrames = (page: Page) =>
  page.locator(THEIR_VIDEO).evaluate(async (video: HTMLVideoElement) => {
    for (let frame = 0; frame < 10; frame += 1) {
      await new Promise(resolve => video.requestVideoFrameCallback(resolve));
    }
    return video.videoWidth;
  });
