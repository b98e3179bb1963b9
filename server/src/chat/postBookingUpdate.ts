import type { Visit } from '@andante/contract/visits';
import type { Context } from '../context';
import type { Tx } from '../database/connect';

export interface BookingUpdate {
  change: 'booked' | 'moved' | 'cancelled' | 'fee_waived';
  visit: Visit;
  coordinatorId: string;
}

/** Shows in the member's thread what a coordinator did to a booking. `tx` comes from `transact`. */
export const postBookingUpdate = async (
  _context: Context,
  _tx: Tx,
  _update: BookingUpdate,
): Promise<void> => {};
