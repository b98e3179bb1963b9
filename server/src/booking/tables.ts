import type { PaymentStatus } from '@andante/contract/payments';
import type { Mode, ServiceId } from '@andante/contract/services';
import type { VisitStatus } from '@andante/contract/visits';
import type { Generated } from 'kysely';

export interface AppointmentsTable {
  id: Generated<string>;
  memberId: string;
  providerId: string;
  serviceId: ServiceId;
  mode: Mode;
  locationId: string | null;
  startsAt: Date;
  endsAt: Date;
  status: VisitStatus | 'released';
  memberState: string | null;
  reason: string | null;
  priceCents: number;
  clientKey: string | null;
  holdExpiresAt: Date | null;
  followUpOf: string | null;
  delayMinutes: Generated<number>;
  arrivedAt: Date | null;
  nonRefundable: Generated<boolean>;
  changeUnseenSince: Date | null;
  isSummarySent: Generated<boolean>;
  cancelledAt: Date | null;
  cancelledBy: string | null;
  cancelReason: string | null;
  createdBy: string;
  createdAt: Date;
}

interface PaymentsTable {
  id: Generated<string>;
  appointmentId: string;
  amountCents: number;
  status: PaymentStatus;
  cardToken: string | null;
  cardBrand: string | null;
  cardLast4: string | null;
  providerRef: string | null;
  retryAt: Date | null;
  createdAt: Date;
  refundedAt: Date | null;
}

export interface BookingTables {
  appointments: AppointmentsTable;
  payments: PaymentsTable;
  paymentMethods: {
    id: Generated<string>;
    memberId: string;
    token: string;
    brand: string;
    last4: string;
    expiryMonth: number;
    expiryYear: number;
    isDefault: boolean;
    createdAt: Date;
  };
  feeWaivers: {
    id: Generated<string>;
    appointmentId: string;
    waivedBy: string;
    reason: string;
    createdAt: Date;
  };
  billEntries: {
    id: Generated<string>;
    paymentId: string;
    memberId: string;
    kind: 'charge' | 'credit';
    amountCents: number;
    createdAt: Date;
  };
  openingAlerts: {
    id: Generated<string>;
    memberId: string;
    serviceId: ServiceId;
    mode: Mode;
    providerId: string | null;
    locationId: string | null;
    state: string;
    zone: string;
    firstDay: string;
    lastDay: string;
    movingVisitId: string | null;
    earlierThan: Date | null;
    lapsesAt: Date;
    createdAt: Date;
  };
}
