import { itemsOfPlan } from '@andante/contract/plan';
import type { VisitOutline } from '@andante/contract/summaries';
import Lock from 'lucide-react-native/icons/lock';
import { Card, ListCard } from '../../../components/Card';
import { TeamItemRow } from '../../../components/health/ActionItemLine';
import { QueryState } from '../../../components/QueryState';
import { SectionHeader } from '../../../components/SectionHeader';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { usePlan } from '../../../network/plan';
import { usePreparation } from '../../../network/preparation';
import { useVisitNote } from '../../../network/summaries';
import { ReasonWords } from '../../common/preparation/OwnWords';

/** The visit's next steps, as a provider reads them. */
export const StepsGiven = ({ visit }: { visit: VisitOutline }) => (
  <QueryState query={usePlan(visit.member.id, itemsOfPlan)} compact>
    {items => {
      const steps = items.filter(item => item.visitId === visit.id);

      return (
        steps.length > 0 && (
          <>
            <SectionHeader title="Next steps" />
            <ListCard>
              {steps.map(item => (
                <TeamItemRow key={item.id} item={item} />
              ))}
            </ListCard>
          </>
        )
      );
    }}
  </QueryState>
);

/** What a provider reads under the member's summary. */
export const ForProviders = ({ visit }: { visit: VisitOutline }) => (
  <>
    <Card>
      <SectionHeader title="Private note">
        <Tag title="Providers only" icon={Lock} tint="neutral" />
      </SectionHeader>
      <QueryState query={useVisitNote(visit.id)} compact>
        {({ note }) => (
          <Text color={note ? 'ink' : 'muted'} selectable>
            {note || 'No note was written.'}
          </Text>
        )}
      </QueryState>
    </Card>
    <QueryState query={usePreparation(visit.id)} compact>
      {preparation => (
        <ReasonWords serviceId={visit.service.id} preparation={preparation} />
      )}
    </QueryState>
  </>
);
