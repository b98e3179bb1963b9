import { isUpcoming } from '@andante/contract/visitRules';
import type { Visit } from '@andante/contract/visits';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { useVisit } from '../../../network/visits';
import { useNow } from '../../../shared/hooks/useNow';
import { useIsMember } from '../../../shared/hooks/useUser';
import { CancelSheet } from './CancelSheet';
import { MemberParts } from './MemberParts';
import { Receipt } from './Receipt';
import { StatusNote } from './StatusNote';
import { VisitBand } from './VisitBand';
import {
  AfterVisitActions,
  canBeChanged,
  ChangeActions,
  hasFeeToWaive,
} from './VisitActions';
import { WaiveFeeSheet } from './WaiveFeeSheet';

/** A booking, for its member or a coordinator. Only the member sees the parts that belong to the chart. */
const VisitDetail = ({ visitId }: { visitId: string }) => {
  const now = useNow();
  const isMember = useIsMember();
  const query = useVisit(visitId);
  const [sheet, setSheet] = useState<'cancel' | 'waive' | null>(null);
  const closeSheet = () => setSheet(null);

  const actionsFor = (visit: Visit) => {
    if (canBeChanged(visit, now, isMember)) {
      return (
        <ChangeActions visit={visit} onCancel={() => setSheet('cancel')} />
      );
    }
    if (isMember) {
      return !isUpcoming(visit, now) && <AfterVisitActions visit={visit} />;
    }
    return (
      hasFeeToWaive(visit) && (
        <Button
          title="Waive the fee"
          variant="outline"
          onPress={() => setSheet('waive')}
        />
      )
    );
  };

  return (
    <Screen
      queries={[query]}
      header={
        <Header
          title={
            isMember
              ? 'Your visit'
              : `${query.data?.member.name ?? 'Member'}’s visit`
          }
        />
      }
      hero={query.data && <VisitBand visit={query.data} />}
      footer={query.data && actionsFor(query.data)}
    >
      <QueryState query={query}>
        {visit => (
          <>
            <StatusNote visit={visit} />
            {isMember && <MemberParts visit={visit} />}
            {visit.payment && (
              <Receipt
                payment={visit.payment}
                isCancelled={visit.status === 'cancelled'}
              />
            )}
            {sheet === 'cancel' && (
              <CancelSheet visit={visit} onClose={closeSheet} />
            )}
            {sheet === 'waive' && (
              <WaiveFeeSheet visit={visit} onClose={closeSheet} />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
};

// A notice can point this screen at another visit while it is open, hence the key.
export const VisitScreen = ({
  route: { params },
}: StaticScreenProps<{ visitId: string }>) => (
  <VisitDetail key={params.visitId} visitId={params.visitId} />
);
