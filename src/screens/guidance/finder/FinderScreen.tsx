import { afterWarningSigns } from '@andante/contract/guidance/finder/firstQuestion';
import {
  DEADLINES,
  type UrgentNeedId,
  WARNING_SIGNS,
} from '@andante/contract/guidance/urgentNeeds';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { SignChecklist } from '../check/Checklist';
import { CheckNotes } from '../check/CheckNotes';
import { Prompt } from '../Prompt';
import { Section } from '../Section';
import { FinderHeader } from './FinderHeader';
import { useFinderStep } from './useFinderStep';

/** The warning signs. "None of these" is at the end, not pinned, so that nobody says it without passing them all. */
export const FinderScreen = () => {
  const goTo = useFinderStep(0);
  const [needs, setNeeds] = useState<UrgentNeedId[]>([]);
  const isUrgent = needs.length > 0;
  const goOn = () => goTo(afterWarningSigns(needs));

  return (
    <Screen
      header={<FinderHeader number={0} />}
      footer={
        isUrgent && (
          <Button title="See what to do now" variant="accent" onPress={goOn} />
        )
      }
    >
      <Prompt
        step="First, your safety"
        question="Is any of this happening now or today?"
        hint="If you’re not sure, count it as a yes. If none fit, continue at the end of the list."
      />
      <SignChecklist
        items={WARNING_SIGNS}
        checked={needs}
        onChange={setNeeds}
      />
      <Section title="Or in the last few days">
        <SignChecklist items={DEADLINES} checked={needs} onChange={setNeeds} />
      </Section>
      {!isUrgent && <Button title="None of these apply" onPress={goOn} />}
      <CheckNotes signs={WARNING_SIGNS} />
    </Screen>
  );
};
