import type { StaticScreenProps } from '@react-navigation/native';
import { Fragment } from 'react';
import type { ConfirmParams } from '../../common/booking/bookingParams';
import { BookingGate } from '../BookingGate';
import { Checkout } from './Checkout';
import { MoveReview } from './MoveReview';

// A notice can point this screen at another time while it is open, hence the key.
export const ConfirmScreen = ({
  route: { params },
}: StaticScreenProps<ConfirmParams>) => (
  <BookingGate title="Review and confirm" params={params}>
    {booking => (
      <Fragment key={JSON.stringify(params)}>
        {params.movingVisitId ? (
          <MoveReview
            visitId={params.movingVisitId}
            booking={booking}
            params={params}
          />
        ) : (
          <Checkout booking={booking} params={params} />
        )}
      </Fragment>
    )}
  </BookingGate>
);
