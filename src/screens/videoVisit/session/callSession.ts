import {
  CHECK_IN_SECONDS,
  type CheckIn,
  type Devices,
  type IceServer,
  type Presence,
} from '@andante/contract/calls';
import type { Stream } from '../../../shared/services/calls.service';
import { type ApiError, isRefusal } from '../../../utils/apiError';
import { keepLink, type Side } from './linkKeeper';
import type { CallParts } from './peerLink';

export interface CallState {
  other: Presence | null;
  /** Whether the server can be reached. */
  isCheckedIn: boolean;
  /** Whether sound and picture are getting through. */
  isLinked: boolean;
  remoteStream: Stream | null;
}

interface Listeners {
  onChange(state: CallState): void;
  /** The seat is no longer ours, and the session has ended. */
  onRefused(refusal: ApiError): void;
}

/** One stay in a call, from joining to leaving, over however many sockets it takes. */
export const createCallSession = (
  parts: CallParts,
  side: Side,
  firstDevices: Devices,
  { onChange, onRefused }: Listeners,
) => {
  const { calls, socket } = parts;
  let stage: 'joining' | 'joined' | 'left' = 'joining';
  let devices = firstDevices;
  let other: Presence | null = null;
  let iceServers: IceServer[] = [];
  let isCheckedIn = false;
  let lastRequest: Promise<unknown> = Promise.resolve();

  const report = () => {
    if (stage === 'joined') {
      onChange({
        other,
        isCheckedIn,
        isLinked: keeper.isLinked(),
        remoteStream: keeper.remoteStream(),
      });
    }
  };
  const keeper = keepLink(parts, side, report);

  const learnOfOther = (news: Presence | null) => {
    if (news && news.revision >= (other?.revision ?? 0)) {
      other = news;
    }
    if (stage === 'joined') {
      keeper.follow(other, iceServers);
      report();
    }
  };

  const acceptCheckIn = (reply: CheckIn) => {
    if (stage !== 'left') {
      stage = 'joined';
      isCheckedIn = true;
      iceServers = reply.iceServers;
      learnOfOther(reply.other);
    }
  };

  const noteUnreachable = () => {
    isCheckedIn = false;
    report();
  };

  // One at a time, or a quick mute and unmute could be stored in the wrong order.
  const inTurn = (send: () => Promise<void>) => {
    const sent = lastRequest.then(send);
    lastRequest = Promise.allSettled([sent]);
    return sent;
  };

  const stay = async () => {
    if (stage !== 'joined') {
      return;
    }
    try {
      acceptCheckIn(
        await socket.request('call:stay', { ...side.seat, devices }),
      );
    } catch (error) {
      if (isRefusal(error)) {
        leave();
        onRefused(error);
      } else {
        noteUnreachable();
      }
    }
  };

  // Events can be lost, but each check-in's reply holds all that they would have said.
  const checkIn = () => inTurn(stay);
  const timer = setInterval(checkIn, CHECK_IN_SECONDS * 1000);
  const stops = [
    socket.on('connect', checkIn),
    socket.on('disconnect', noteUnreachable),
    socket.on('call:replaced', checkIn),
    socket.on('call:presence', news => {
      if (news.toSeatId === side.seat.seatId) {
        learnOfOther(news.other);
      }
    }),
    () => clearInterval(timer),
    keeper.close,
    calls.startCallAudio(),
  ];

  /** If the server can't be told, it finds the seat silent soon enough. */
  const leave = () => {
    if (stage !== 'left') {
      stage = 'left';
      stops.forEach(stop => stop());
      inTurn(() => socket.request('call:leave', side.seat));
    }
  };

  const join = async () => {
    try {
      acceptCheckIn(
        await socket.request('call:join', { ...side.seat, devices }),
      );
    } catch (error) {
      leave();
      throw error;
    }
  };

  return {
    join: () => inTurn(join),
    leave,
    shareDevices: (latest: Devices) => {
      devices = latest;
      checkIn();
    },
  };
};

export type CallSession = ReturnType<typeof createCallSession>;
