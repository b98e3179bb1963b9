import { MAX_REASON_LENGTH, waiveInput } from '@andante/contract/booking';
import type { Visit } from '@andante/contract/visits';
import { Form } from 'react-final-form';
import { Button } from '../../../components/Button';
import { FormError, FormText } from '../../../components/fields/FormFields';
import { Sheet } from '../../../components/Sheet';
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
    <Form
      {...formHandlers(waiveInput, input =>
        waive.mutateAsync(input).then(onClose),
      )}
    >
      {({ handleSubmit, submitting }) => (
        <Sheet
          title="Waive the fee?"
          subtitle={`${visit.member.name} gets a full refund. This can’t be undone.`}
          onClose={onClose}
          footer={
            <>
              <FormError />
              <Button
                title={`Refund ${formatPrice(visit.priceCents)}`}
                busy={submitting}
                onPress={handleSubmit}
              />
            </>
          }
        >
          <FormText
            name="reason"
            label="Reason"
            hint="Kept on record. The member doesn’t see it."
            lines={2}
            limit={MAX_REASON_LENGTH}
          />
        </Sheet>
      )}
    </Form>
  );
};
