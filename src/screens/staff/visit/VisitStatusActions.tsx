import { hasEnded, zoneOfVisit } from '@andante/contract/visitRules';
import type { Visit } from '@andante/contract/visits';
import {
  earliestStart,
  type MarkedStatus,
  noShowAfter,
  statusProblem,
} from '@andante/contract/visitStatus';
import Clock from 'lucide-react-native/icons/clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { Button, ButtonRow } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { IconLine } from '../../../components/IconLine';
import { Column } from '../../../components/Layout';
import { ErrorNote, Note } from '../../../components/Note';
import { useCancelAsProvider, useMarkStatus } from '../../../network/schedule';
import { useDeviceZone, useIsOnline } from '../../../shared/hooks/useDevice';
import { useNow } from '../../../shared/hooks/useNow';
import { formatMoment, formatTime } from '../../../utils/dates';
import { formatPrice } from '../../../utils/words';
import { CancelWithReasonSheet } from './CancelWithReasonSheet';

const STEPS: { status: MarkedStatus; title: string }[] = [
  { status: 'checked_in', title: 'Check in' },
  { status: 'in_progress', title: 'Mark in progress' },
  { status: 'completed', title: 'Mark completed' },
];

interface SheetProps {
  visit: Visit;
  onClose(): void;
}

const NoShowSheet = ({ visit, onClose }: SheetProps) => {
  const mark = useMarkStatus(visit.id);

  return (
    <ConfirmSheet
      title="Mark a no-show?"
      message={`${visit.member.name} can no longer join, and isn’t refunded unless a coordinator waives the fee. This can’t be undone.`}
      keepTitle="Keep waiting"
      confirmTitle="Mark as a no-show"
      busy={mark.isPending}
      error={mark.error}
      onClose={onClose}
      onConfirm={() => mark.mutate('no_show', { onSuccess: onClose })}
    />
  );
};

const CancelSheet = ({ visit, onClose }: SheetProps) => {
  const cancel = useCancelAsProvider(visit.id);
  const zone = zoneOfVisit(visit, useDeviceZone());

  return (
    <CancelWithReasonSheet
      title="Cancel this visit?"
      subtitle={formatMoment(visit.start, zone)}
      keepTitle="Keep the visit"
      confirmTitle="Cancel and refund"
      draftKey={`cancel-visit:${visit.id}`}
      onCancel={cancel.mutateAsync}
      onClose={onClose}
    >
      <Note icon={Undo2}>
        {`${visit.member.name} gets the full ${formatPrice(visit.priceCents)} back, a notice and a way to rebook.`}
      </Note>
    </CancelWithReasonSheet>
  );
};

/** What the provider can't do yet, and from when they can. */
const comingUp = (visit: Visit, zone: string, now: Date) => {
  if (
    visit.status !== 'booked' ||
    visit.arrivedAt ||
    now > noShowAfter(visit)
  ) {
    return null;
  }
  return now < earliestStart(visit)
    ? `Check-in opens ${formatMoment(earliestStart(visit), zone)}`
    : `You can mark a no-show after ${formatTime(noShowAfter(visit), zone)}`;
};

/** The provider's next legal steps for a visit. Draws nothing once it has ended. */
export const VisitStatusActions = ({ visit }: { visit: Visit }) => {
  const now = useNow();
  const isOnline = useIsOnline();
  const mark = useMarkStatus(visit.id);
  const [sheet, setSheet] = useState<'no_show' | 'cancel' | null>(null);
  const close = () => setSheet(null);

  const canMark = (status: MarkedStatus) => !statusProblem(visit, status, now);
  const steps = STEPS.filter(step => canMark(step.status));
  const hint = comingUp(visit, zoneOfVisit(visit, useDeviceZone()), now);
  const shape = { compact: true, fill: true, disabled: !isOnline };

  return (
    <>
      {!hasEnded(visit) && (
        <Column gap={8}>
          <ErrorNote error={mark.error} />
          {steps.length > 0 && (
            <ButtonRow>
              {steps.map(({ status, title }) => (
                <Button
                  key={status}
                  {...shape}
                  title={title}
                  variant="soft"
                  busy={mark.isPending && mark.variables === status}
                  onPress={() => mark.mutate(status)}
                />
              ))}
            </ButtonRow>
          )}
          <ButtonRow>
            {canMark('no_show') && (
              <Button
                {...shape}
                title="No-show"
                variant="outline"
                onPress={() => setSheet('no_show')}
              />
            )}
            <Button
              {...shape}
              title="Cancel visit"
              variant="danger"
              onPress={() => setSheet('cancel')}
            />
          </ButtonRow>
          {hint && <IconLine icon={Clock}>{hint}</IconLine>}
        </Column>
      )}
      {sheet === 'no_show' && <NoShowSheet visit={visit} onClose={close} />}
      {sheet === 'cancel' && <CancelSheet visit={visit} onClose={close} />}
    </>
  );
};
