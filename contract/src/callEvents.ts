import type {
  CandidateSignal,
  CheckIn,
  CheckInInput,
  DescriptionSignal,
  Presence,
  SeatInput,
} from './calls';

/** Each goes to one socket: the one that holds the seat. */
export interface CallEvents {
  'call:presence': (news: { toSeatId: string; other: Presence }) => void;
  /** Another device of the same account has taken the seat. */
  'call:replaced': () => void;
  'call:offer': (signal: DescriptionSignal) => void;
  'call:answer': (signal: DescriptionSignal) => void;
  'call:ice': (signal: CandidateSignal) => void;
}

export interface CallRequests {
  /** Takes the caller's seat, from their other device if need be. */
  'call:join': { input: CheckInInput; result: CheckIn };
  /** Keeps a seat that is still the caller's, and never takes one back. */
  'call:stay': { input: CheckInInput; result: CheckIn };
  'call:leave': { input: SeatInput; result: void };
  'call:offer': { input: DescriptionSignal; result: void };
  'call:answer': { input: DescriptionSignal; result: void };
  'call:ice': { input: CandidateSignal; result: void };
}
