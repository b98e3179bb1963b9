import { MAX_REASON_LENGTH, waiveInput } from '@andante/contract/booking';
import type { Visit } from '@andante/contract/visits';
import { FormText } from '../../../components/fields/FormFields';
import { FormSheet } from '../../../components/fields/FormSheet';
import { useWaiveFee } from '../../../network/visits';
import { formHandlers } from '../../../utils/forms';
import { formatPrice } from '../../../utils/words';

export const WaiveFeeSheet = ({
  visit,
  onClose,
}: {
  visit: Visit;
  onClose(): void;
}) => {
  const waive = useWaiveFee(visit.id);

  return (
    <FormSheet
      title="Waive the fee?"
      subtitle={`${visit.member.name} gets a full refund. This can’t be undone.`}
      saveTitle={`Refund ${formatPrice(visit.priceCents)}`}
      onClose={onClose}
      {...formHandlers(waiveInput, input =>
        waive.mutateAsync(input).then(onClose),
      )}
    >
      <FormText
        name="reason"
        label="Reason"
        hint="Kept on record. The member doesn’t see it."
        lines={2}
        limit={MAX_REASON_LENGTH}
      />
    </FormSheet>
  );
};
