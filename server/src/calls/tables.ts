import type { Devices } from '@andante/contract/calls';

export interface Seat extends Devices {
  appointmentId: string;
  userId: string;
  seatId: string;
  socketId: string | null;
  hasLeft: boolean;
  revision: number;
  seenAt: Date;
}

export interface CallsTables {
  callSeats: Seat;
  phoneRequests: { appointmentId: string; visitStartsAt: Date; phone: string };
}
