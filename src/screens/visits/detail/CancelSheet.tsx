import { cancelInput, MAX_REASON_LENGTH } from '@andante/contract/booking';
import { isFreeChangeFor, zoneOfVisit } from '@andante/contract/visitRules';
import type { Visit } from '@andante/contract/visits';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import { Form } from 'react-final-form';
import { Avatar } from '../../../components/Avatar';
import { ListCard } from '../../../components/Card';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { FormText } from '../../../components/fields/FormFields';
import { IconTile } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { useCoordinatorName } from '../../../network/chat';
import { useCancelVisit } from '../../../network/visits';
import { useDeviceZone } from '../../../shared/hooks/useDevice';
import { useNow } from '../../../shared/hooks/useNow';
import { useUser } from '../../../shared/hooks/useUser';
import { hasCode } from '../../../utils/apiError';
import { formatNearMoment } from '../../../utils/dates';
import { formHandlers } from '../../../utils/forms';
import { firstNameOf } from '../../../utils/words';
import { useOpenChat } from '../../common/useOpenTab';
import { CancelCost } from './CancelCost';

interface Props {
  visit: Visit;
  onClose(): void;
}

const TalkFirst = ({ onClose }: Pick<Props, 'onClose'>) => {
  const coordinator = useCoordinatorName();
  const openChat = useOpenChat();

  return (
    <ListCard>
      <ListRow
        title="Something came up?"
        subtitle={`Talk it over with ${firstNameOf(coordinator ?? 'us')} first`}
        leading={
          coordinator ? (
            <Avatar name={coordinator} tint="primary" />
          ) : (
            <IconTile icon={MessageCircle} />
          )
        }
        onPress={() => {
          onClose();
          openChat();
        }}
      />
    </ListCard>
  );
};

const CoordinatorReasons = ({ canWaive }: { canWaive: boolean }) => (
  <>
    {canWaive && (
      <FormText
        name="waiveReason"
        label="Reason to waive the fee"
        note="Optional"
        hint="With a reason on record, the refund is full."
        limit={MAX_REASON_LENGTH}
      />
    )}
    <FormText
      name="reason"
      label="Note to the member"
      note="Optional"
      limit={MAX_REASON_LENGTH}
    />
  </>
);

export const CancelSheet = ({ visit, onClose }: Props) => {
  const user = useUser();
  const now = useNow();
  const zone = zoneOfVisit(visit, useDeviceZone());
  const cancel = useCancelVisit(visit.id);
  const isMember = user.role === 'member';
  // The terms must not change under a thumb. If the deadline passes, the server refuses and they change then.
  const [isFree, setIsFree] = useState(isFreeChangeFor(user, visit, now));

  const handlers = formHandlers(cancelInput, reasons =>
    cancel.mutateAsync(
      { ...reasons, acceptsNoRefund: !isFree },
      {
        onSuccess: onClose,
        onError: error => {
          if (hasCode(error, 'no_refund')) {
            setIsFree(false);
          }
        },
      },
    ),
  );

  return (
    <Form<{ waiveReason?: string }> {...handlers}>
      {({ handleSubmit, dirty, submitting, values }) => {
        const isRefunded = isFree || Boolean(values?.waiveReason?.trim());
        return (
          <ConfirmSheet
            title="Cancel this visit?"
            subtitle={`${visit.service.name} · ${formatNearMoment(visit.start, zone, now)}`}
            keepTitle={isMember ? 'Keep my visit' : 'Keep the visit'}
            confirmTitle={
              isRefunded
                ? 'Cancel with a full refund'
                : 'Cancel without a refund'
            }
            hasUnsavedWork={dirty && !submitting}
            busy={submitting}
            error={cancel.error}
            onConfirm={handleSubmit}
            onClose={onClose}
          >
            <CancelCost visit={visit} zone={zone} isRefunded={isRefunded} />
            {isMember && !isFree && <TalkFirst onClose={onClose} />}
            {!isMember && <CoordinatorReasons canWaive={!isFree} />}
          </ConfirmSheet>
        );
      }}
    </Form>
  );
};
