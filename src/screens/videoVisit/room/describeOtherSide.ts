import type { CallState } from '../session/callSession';

/** Why the other side's picture isn't showing, or null when it is. */
export const describeOtherSide = (
  { other, isLinked, isCheckedIn }: CallState,
  name: string,
): { title: string; message?: string } | null => {
  if (other?.isPaused) {
    return {
      title: `${name} has paused`,
      message: 'Stay here. The call is still open.',
    };
  }
  if (isLinked) {
    return other?.isCameraOff ? { title: `${name}’s camera is off` } : null;
  }

  const message = 'Stay here. The call picks up again by itself.';
  if (!isCheckedIn) {
    return { title: 'Your connection dropped', message };
  }
  if (other?.status === 'dropped') {
    return { title: `${name}’s connection dropped`, message };
  }
  return { title: `Connecting to ${name}…` };
};
