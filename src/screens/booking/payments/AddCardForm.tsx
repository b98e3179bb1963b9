import CreditCard from 'lucide-react-native/icons/credit-card';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Form } from 'react-final-form';
import { Button } from '../../../components/Button';
import {
  FormError,
  FormText,
  useFormField,
} from '../../../components/fields/FormFields';
import {
  TextField,
  type TextFieldProps,
} from '../../../components/fields/TextField';
import { IconLine } from '../../../components/IconLine';
import { Column, Row } from '../../../components/Layout';
import { Note } from '../../../components/Note';
import type { SheetProps } from '../../../components/Sheet';
import { useShareOfRow } from '../../../components/textScale';
import { NO_CARD_PROCESSOR, useAddCard } from '../../../network/payments';
import { useToday } from '../../../shared/hooks/useNow';
import { useServices } from '../../../shared/services/services';
import { formHandlers } from '../../../utils/forms';
import { addSlash, cardFormOn, groupDigits } from './cardRules';

interface DigitsProps extends TextFieldProps {
  name: string;
  /** Punctuates the digits as they are printed on the card. */
  punctuate(typed: string): string;
}

const FormDigits = ({ name, punctuate, ...props }: DigitsProps) => {
  const { onChange, ...field } = useFormField<string>(name);

  return (
    <TextField
      {...props}
      {...field}
      keyboardType="number-pad"
      onChangeText={typed => onChange(punctuate(typed))}
    />
  );
};

const CardFields = () => {
  const share = useShareOfRow();

  return (
    <>
      <FormDigits
        name="number"
        label="Card number"
        icon={CreditCard}
        autoComplete="cc-number"
        punctuate={groupDigits}
      />
      <Row gap={12} align="flex-start" wrap>
        <Column style={share}>
          <FormDigits
            name="expiry"
            label="Expiry"
            placeholder="MM/YY"
            autoComplete="cc-exp"
            punctuate={addSlash}
          />
        </Column>
        <Column style={share}>
          <FormText
            name="securityCode"
            label="Security code"
            keyboardType="number-pad"
            autoComplete="cc-csc"
          />
        </Column>
      </Row>
      <IconLine icon={Lock}>
        Andante never stores your full card number or security code.
      </IconLine>
    </>
  );
};

interface Props {
  onAdded(): void;
  /** Draws the sheet, which may show a step of its own first. */
  children(content: Omit<SheetProps, 'onClose'>): ReactNode;
}

/** Stands outside its sheet, so that the typing outlasts a PIN lock. The saved card becomes the default. */
export const AddCardForm = ({ onAdded, children }: Props) => {
  const { cards } = useServices();
  const addCard = useAddCard();
  const today = useToday();
  const title = 'Add a card';

  if (!cards) {
    return children({
      title,
      children: (
        <Note icon={CreditCard} tint="accent">
          {NO_CARD_PROCESSOR}
        </Note>
      ),
    });
  }

  return (
    <Form
      {...formHandlers(cardFormOn(today), card =>
        addCard.mutateAsync(card).then(onAdded),
      )}
    >
      {({ handleSubmit, dirty, submitting }) =>
        children({
          title,
          hasUnsavedWork: dirty && !submitting,
          children: <CardFields />,
          footer: (
            <>
              <FormError />
              <Button
                title="Save card"
                busy={submitting}
                onPress={handleSubmit}
              />
            </>
          ),
        })
      }
    </Form>
  );
};
