import type {
  IceServer,
  Presence,
  SeatInput,
  Signal,
} from '@andante/contract/calls';
import { type CallParts, openPeerLink, type PeerLink } from './peerLink';

export const REPEAT_OFFER_MS = 2000;
export const REPEATS_PER_ATTEMPT = 6;
const BROKEN_STATES = ['disconnected', 'failed'];

export interface Side {
  seat: SeatInput;
  /** Only the provider's side offers, so two offers never cross. */
  makesOffers: boolean;
}

/** Keeps one working link to whoever is in the other seat. */
export const keepLink = (
  parts: CallParts,
  { seat, makesOffers }: Side,
  onChange: () => void,
) => {
  const { socket } = parts;
  let other: Presence | null = null;
  let iceServers: IceServer[] = [];
  let link: PeerLink | null = null;
  let repeats = 0;

  const closeLink = () => {
    link?.close();
    link = null;
  };

  const startAttempt = (toSeatId: string, attempt: number) => {
    closeLink();
    repeats = 0;
    const signal = { ...seat, toSeatId, attempt };
    link = openPeerLink(parts, signal, iceServers, onChange);
    if (makesOffers) {
      link.offer();
    }
    onChange();
    return link;
  };

  const offerUntilConnected = () => {
    if (!makesOffers || other?.status !== 'here' || !socket.isConnected()) {
      return;
    }
    if (link?.state() === 'connected') {
      return;
    }

    const isWorthRepeating =
      link &&
      !BROKEN_STATES.includes(link.state()) &&
      repeats < REPEATS_PER_ATTEMPT;
    if (isWorthRepeating) {
      repeats += 1;
      link?.repeatOffer();
    } else {
      startAttempt(other.seatId, (link?.attempt ?? 0) + 1);
    }
  };

  // Between instances a candidate can overtake its offer, so either may open the link.
  const linkFor = ({ seatId, toSeatId, attempt }: Signal) => {
    const isFromOther = seatId === other?.seatId && other.status !== 'left';
    if (!isFromOther || toSeatId !== seat.seatId) {
      return null;
    }
    if (!makesOffers && attempt > (link?.attempt ?? 0)) {
      return startAttempt(seatId, attempt);
    }
    return link?.attempt === attempt ? link : null;
  };

  const timer = setInterval(offerUntilConnected, REPEAT_OFFER_MS);
  const stops = [
    socket.on('call:offer', signal => linkFor(signal)?.answer(signal.sdp)),
    socket.on('call:answer', signal =>
      linkFor(signal)?.acceptAnswer(signal.sdp),
    ),
    socket.on('call:ice', signal =>
      linkFor(signal)?.addCandidate(signal.candidate),
    ),
    () => clearInterval(timer),
    closeLink,
  ];

  return {
    isLinked: () => link?.state() === 'connected',
    remoteStream: () => link?.remoteStream() ?? null,

    /** A dropped socket keeps its link, since sound and picture may well be getting through. */
    follow: (latest: Presence | null, servers: IceServer[]) => {
      if (latest?.seatId !== other?.seatId || latest?.status === 'left') {
        closeLink();
      }
      other = latest;
      iceServers = servers;

      // Both sides open the first link at once, so that it is ready when the offer comes.
      if (!link && latest?.status === 'here') {
        startAttempt(latest.seatId, 1);
      }
    },

    close: () => stops.forEach(stop => stop()),
  };
};
