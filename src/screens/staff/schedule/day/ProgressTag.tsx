import type { Visit } from '@andante/contract/visits';
import MapPin from 'lucide-react-native/icons/map-pin';
import Video from 'lucide-react-native/icons/video';
import { Tag } from '../../../../components/Tag';
import { VisitStatusTag } from '../../../../components/VisitStatusTag';
import { useWaitingVisitIds } from '../../../../network/calls';
import { isMemberWaiting } from './arrangeDay';

export const ProgressTag = ({ visit }: { visit: Visit }) => {
  if (!isMemberWaiting(visit, useWaitingVisitIds())) {
    return <VisitStatusTag status={visit.status} />;
  }
  return visit.location ? (
    <Tag title="Here" tint="accent" icon={MapPin} />
  ) : (
    <Tag title="Waiting" tint="accent" icon={Video} />
  );
};
