import { canWriteSummary } from '@andante/contract/summaries';
import type { Visit } from '@andante/contract/visits';
import { statusProblem } from '@andante/contract/visitStatus';
import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { Button, ButtonRow } from '../../../components/Button';
import { Column } from '../../../components/Layout';
import { ErrorNote } from '../../../components/Note';
import { useMarkStatus } from '../../../network/schedule';
import { useNow } from '../../../shared/hooks/useNow';
import { JoinButton } from '../../common/visit/JoinButton';

/** A provider's ways on from a visit: to the chart, into the visit, and to its summary. */
export const VisitButtons = ({ visit }: { visit: Visit }) => {
  const navigation = useNavigation();
  const mark = useMarkStatus(visit.id);
  const canStart = !statusProblem(visit, 'in_progress', useNow());
  const isInCall = visit.mode === 'virtual' && visit.status === 'in_progress';

  return (
    <Column gap={8}>
      <ErrorNote error={mark.error} />
      <ButtonRow>
        <Button
          title="Open chart"
          variant="outline"
          fill
          onPress={() =>
            navigation.navigate('Chart', { memberId: visit.member.id })
          }
        />
        <JoinButton visit={visit} />
        {visit.mode === 'in_person' && canStart && (
          <Button
            title="Start visit"
            fill
            busy={mark.isPending}
            onPress={() => mark.mutate('in_progress')}
          />
        )}
      </ButtonRow>
      {canWriteSummary(visit) && (
        <Button
          title="Summary and note"
          variant={isInCall ? 'soft' : 'primary'}
          icon={NotebookPen}
          onPress={() =>
            navigation.navigate('WriteSummary', { visitId: visit.id })
          }
        />
      )}
    </Column>
  );
};
