import {
  checkOutcome,
  type CheckOutcome,
  reasonsToAsk,
} from '@andante/contract/guidance/routing';
import {
  type CheckedServiceId,
  SHORT_CHECKS,
} from '@andante/contract/guidance/shortChecks';
import type { UrgentNeedId } from '@andante/contract/guidance/urgentNeeds';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';
import { Button } from '../../../components/Button';
import { Note } from '../../../components/Note';
import { Screen } from '../../../components/Screen';
import { Prompt } from '../Prompt';
import { useMemberAge } from '../../../shared/hooks/useMemberAge';
import { Checklist, SignChecklist } from './Checklist';
import { CheckNotes } from './CheckNotes';

const BUTTON_TITLES: Record<CheckOutcome, string> = {
  urgent: 'See what to do now',
  inPerson: 'Continue in person',
  eitherMode: 'None of these apply',
};

interface Props {
  header: ReactNode;
  step: string;
  serviceId: CheckedServiceId;
  signs: UrgentNeedId[];
  onDone(outcome: CheckOutcome, needs: UrgentNeedId[]): void;
}

/** A service's short check, whose button says where the answers lead. "None" comes only after the whole list. */
export const CheckForm = ({
  header,
  step,
  serviceId,
  signs,
  onDone,
}: Props) => {
  const age = useMemberAge();
  const [needs, setNeeds] = useState<UrgentNeedId[]>([]);
  const [reasons, setReasons] = useState<string[]>([]);
  const outcome = checkOutcome(serviceId, { needs, reasons, age });
  const reasonsAsked = reasonsToAsk(serviceId, age);
  const isAllClear = outcome === 'eitherMode';

  const button = (
    <Button
      title={BUTTON_TITLES[outcome]}
      variant={outcome === 'urgent' ? 'accent' : 'primary'}
      onPress={() => onDone(outcome, needs)}
    />
  );
  const whyInPerson = outcome === 'inPerson' && (
    <Note
      icon={MapPin}
      title={
        reasons.length > 0
          ? 'This needs a clinic visit'
          : 'Under 18, this is a clinic visit'
      }
    >
      {SHORT_CHECKS[serviceId].whyInPerson}
    </Note>
  );

  return (
    <Screen
      header={header}
      footer={
        !isAllClear && (
          <>
            {whyInPerson}
            {button}
          </>
        )
      }
    >
      <Prompt
        step={step}
        question="Do any of these apply?"
        hint="If you’re not sure, count it as a yes."
      />
      {signs.length > 0 && (
        <SignChecklist items={signs} checked={needs} onChange={setNeeds} />
      )}
      <Checklist items={reasonsAsked} checked={reasons} onChange={setReasons} />
      {isAllClear && button}
      <CheckNotes signs={signs} reasons={reasonsAsked} />
    </Screen>
  );
};
