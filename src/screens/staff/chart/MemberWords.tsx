import { QueryState } from '../../../components/QueryState';
import { useMemberWords } from '../../../network/preparation';
import { ComfortWords, StoryWords } from '../../common/preparation/OwnWords';

/** A member's usual comfort preferences and their story, as two cards for a provider. */
export const MemberWords = ({ memberId }: { memberId: string }) => (
  <QueryState query={useMemberWords(memberId)} compact>
    {({ usualComfort, story }) => (
      <>
        <ComfortWords comfort={usualComfort} />
        <StoryWords story={story} />
      </>
    )}
  </QueryState>
);
