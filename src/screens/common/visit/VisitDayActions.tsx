import type { Visit } from '@andante/contract/visits';
import { Row } from '../../../components/Layout';
import { ArrivalButton } from './ArrivalButton';
import { DelayNote } from './DelayNote';
import { JoinButton } from './JoinButton';
import { TopicsButton } from './TopicsButton';

/** The foot of the card for a member's next visit. */
export const VisitDayActions = ({ visit }: { visit: Visit }) => (
  <>
    <DelayNote visit={visit} />
    <Row align="stretch">
      <TopicsButton visit={visit} />
      <JoinButton visit={visit} />
    </Row>
    <ArrivalButton visit={visit} />
  </>
);
