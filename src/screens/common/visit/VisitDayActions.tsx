import type { Visit } from '@andante/contract/visits';
import { ButtonRow } from '../../../components/Button';
import { ArrivalButton } from './ArrivalButton';
import { DelayNote } from './DelayNote';
import { JoinButton } from './JoinButton';
import { TopicsButton } from './TopicsButton';

/** The foot of the card for a member's next visit. */
export const VisitDayActions = ({ visit }: { visit: Visit }) => (
  <>
    <DelayNote visit={visit} />
    <ButtonRow>
      <TopicsButton visit={visit} />
      <JoinButton visit={visit} />
    </ButtonRow>
    <ArrivalButton visit={visit} />
  </>
);
