import {
  canChangeForFree,
  freeChangeDeadline,
  isUpcoming,
  isWaiting,
} from '@andante/contract/visitRules';
import type { Visit } from '@andante/contract/visits';
import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import { useEffect } from 'react';
import { ListCard } from '../../../components/Card';
import { IconTile } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { useReadNotices } from '../../../network/notices';
import { useMarkChangeSeen } from '../../../network/visits';
import { useIsOnline } from '../../../shared/hooks/useDevice';
import { useIsInView } from '../../../shared/hooks/useIsInView';
import { useNow } from '../../../shared/hooks/useNow';
import { ArrivalButton } from '../../common/visit/ArrivalButton';
import { DelayNote } from '../../common/visit/DelayNote';
import { JoinButton } from '../../common/visit/JoinButton';
import { HowToPrepare } from '../preparation/HowToPrepare';
import { VisitPreparation } from '../preparation/VisitPreparation';
import { EarlierTimeAlert } from './EarlierTimeAlert';

/** Coordinators phone a member about a change until it is seen, so it counts only while they can be looking. */
const useSeeChange = ({ id, hasUnseenChange }: Visit) => {
  const { mutate: markSeen } = useMarkChangeSeen();
  const isInView = useIsInView();
  const isOnline = useIsOnline();
  const isSeen = hasUnseenChange && isInView && isOnline;

  useEffect(() => {
    if (isSeen) {
      markSeen(id);
    }
  }, [isSeen, id, markSeen]);
};

export const MemberParts = ({ visit }: { visit: Visit }) => {
  const navigation = useNavigation();
  const now = useNow();
  useSeeChange(visit);
  useReadNotices(['visit_changed', 'visit_reminder'], visit.id);

  const isAhead = isUpcoming(visit, now);
  const canMoveEarlier =
    canChangeForFree(visit, now) && now < freeChangeDeadline(visit.start);
  return (
    <>
      <DelayNote visit={visit} />
      {visit.mode === 'virtual' && (isAhead || isWaiting(visit)) && (
        <Row>
          <JoinButton visit={visit} />
        </Row>
      )}
      <ArrivalButton visit={visit} />
      {visit.status === 'completed' && (
        <ListCard>
          <ListRow
            title="After-visit summary"
            subtitle="Your answers and next steps"
            label="After-visit summary"
            leading={<IconTile icon={FileText} />}
            onPress={() =>
              navigation.navigate('Summary', { visitId: visit.id })
            }
          />
        </ListCard>
      )}
      <VisitPreparation visit={visit} />
      {isAhead && <HowToPrepare visit={visit} />}
      {canMoveEarlier && <EarlierTimeAlert visit={visit} />}
    </>
  );
};
