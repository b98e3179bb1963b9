import { z } from 'zod';
import { exactText, id, optionalPhone } from './fields';
import { state } from './states';

/** How often a phone in a call tells the server that it is still there. */
export const CHECK_IN_SECONDS = 5;
export const MAX_DESCRIPTION_LENGTH = 64_000;

const devicesSchema = z.object({
  isMuted: z.boolean(),
  isCameraOff: z.boolean(),
  /** The call is not on screen, so neither sound nor picture is sent. */
  isPaused: z.boolean(),
});
export type Devices = z.infer<typeof devicesSchema>;

/** A phone makes up a `seatId` each time it joins, and keeps it when its socket changes. */
export const seatInput = z.object({ visitId: id, seatId: id });
export type SeatInput = z.infer<typeof seatInput>;

export const checkInInput = seatInput.extend({ devices: devicesSchema });
export type CheckInInput = z.infer<typeof checkInInput>;

/** What one side knows of the other. */
export interface Presence extends Devices {
  seatId: string;
  status: 'here' | 'dropped' | 'left';
  /** Rises with each change, so that news which arrives late can be told from the latest. */
  revision: number;
}

export interface IceServer {
  urls: string[];
  username?: string;
  credential?: string;
}

export interface CheckIn {
  other: Presence | null;
  iceServers: IceServer[];
}

/** Each `attempt` is a new peer connection between the same two seats. */
const signalInput = seatInput.extend({
  toSeatId: id,
  attempt: z.int().min(1).max(1_000_000),
});
export type Signal = z.infer<typeof signalInput>;

export const descriptionSignal = signalInput.extend({
  sdp: exactText(MAX_DESCRIPTION_LENGTH).min(1),
});
export type DescriptionSignal = z.infer<typeof descriptionSignal>;

const candidateSchema = z.object({
  candidate: exactText(1000),
  sdpMid: exactText(64).nullish(),
  sdpMLineIndex: z.int().min(0).max(64).nullish(),
});
export type Candidate = z.infer<typeof candidateSchema>;

export const candidateSignal = signalInput.extend({
  candidate: candidateSchema,
});
export type CandidateSignal = z.infer<typeof candidateSignal>;

export const memberStateInput = z.object({ state });

export const phoneRequestInput = z.object({
  phone: optionalPhone.pipe(z.string('Enter the number that we should call.')),
});
export type PhoneRequestInput = z.output<typeof phoneRequestInput>;

/** One of the caller's virtual visits that the member has arrived for. */
export const arrivalSchema = z.object({
  visitId: z.string(),
  isWaiting: z.boolean(),
  /** The number to call, if the member asked for a phone call. */
  phoneToCall: z.string().nullable(),
});
export type Arrival = z.infer<typeof arrivalSchema>;
