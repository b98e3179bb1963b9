import { canAnnounceDelay, expectedStart } from '@andante/contract/punctuality';
import { GRACE_MINUTES, zoneOfVisit } from '@andante/contract/visitRules';
import type { Visit } from '@andante/contract/visits';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/ChipGroup';
import { IconLine } from '../../../components/IconLine';
import { SplitRow } from '../../../components/Layout';
import { Link } from '../../../components/Link';
import { ErrorNote, Note } from '../../../components/Note';
import { Sheet } from '../../../components/Sheet';
import { useAnnounceDelay } from '../../../network/punctuality';
import { useDeviceZone } from '../../../shared/hooks/useDevice';
import { useNow } from '../../../shared/hooks/useNow';
import { formatTime } from '../../../utils/dates';

const DELAYS = [5, 10, 15, 20, 30, 45, 60];

const DelaySheet = ({ visit, onClose }: { visit: Visit; onClose(): void }) => {
  const zone = zoneOfVisit(visit, useDeviceZone());
  const announce = useAnnounceDelay(visit.id);
  const [delayMinutes, setDelayMinutes] = useState(
    visit.delayMinutes || DELAYS[0],
  );
  const { name } = visit.member;
  const choices = visit.delayMinutes > 0 ? [0, ...DELAYS] : DELAYS;
  const start = formatTime(expectedStart({ ...visit, delayMinutes }), zone);

  return (
    <Sheet
      title="Running late"
      subtitle={`${visit.service.name} at ${formatTime(visit.start, zone)}`}
      onClose={onClose}
      footer={
        <>
          <ErrorNote error={announce.error} />
          <Button
            title={`Tell ${name}`}
            busy={announce.isPending}
            onPress={() =>
              announce.mutate(delayMinutes, { onSuccess: onClose })
            }
          />
        </>
      }
    >
      <ChipGroup
        label="How late"
        options={choices.map(value => ({
          value,
          label: value > 0 ? `${value} min` : 'On time',
        }))}
        value={delayMinutes}
        onChange={setDelayMinutes}
      />
      <Note
        icon={Clock}
        tint={delayMinutes > GRACE_MINUTES ? 'accent' : 'primary'}
        title={`Starting around ${start}`}
      >
        {name} still gets the full visit. Past {GRACE_MINUTES} minutes, they can
        reschedule or cancel for free.
      </Note>
    </Sheet>
  );
};

/** Lets a provider announce a delay. Draws nothing once the visit has begun, or long before it. */
export const RunningLateRow = ({ visit }: { visit: Visit }) => {
  const now = useNow();
  const [isOpen, setIsOpen] = useState(false);
  const isLate = visit.delayMinutes > 0;

  if (!canAnnounceDelay(visit, now)) {
    return null;
  }
  return (
    <SplitRow
      end={
        <Link
          title={isLate ? 'Update' : 'Running late?'}
          label={isLate ? 'Update the delay' : undefined}
          onPress={() => setIsOpen(true)}
        />
      }
    >
      <IconLine icon={Clock}>
        {isLate
          ? `${visit.member.name} knows you’re ${visit.delayMinutes} min late`
          : 'No delay'}
      </IconLine>

      {isOpen && <DelaySheet visit={visit} onClose={() => setIsOpen(false)} />}
    </SplitRow>
  );
};
