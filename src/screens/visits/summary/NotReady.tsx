import type { VisitOutline } from '@andante/contract/summaries';
import { isWaiting } from '@andante/contract/visitRules';
import { emptyRecordsArt } from '../../../assets/art/scenes';
import { EmptyState } from '../../../components/EmptyState';
import { useUser } from '../../../shared/hooks/useUser';

const wordsFor = (visit: VisitOutline, readerId: string) => {
  if (visit.status === 'cancelled' || visit.status === 'no_show') {
    return {
      title: 'There’s no summary',
      message: 'This visit didn’t take place.',
    };
  }
  if (isWaiting(visit)) {
    return {
      title: 'This comes afterward',
      message: 'The summary will be here once the visit has taken place.',
    };
  }
  if (readerId === visit.provider.id) {
    return {
      title: 'Not sent yet',
      message: `${visit.member.name} sees nothing here until you send it.`,
    };
  }
  return {
    title: 'It’s on its way',
    message:
      readerId === visit.member.id
        ? `${visit.provider.shortName} hasn’t finished your summary yet. We’ll tell you when it’s ready.`
        : `${visit.provider.shortName} hasn’t finished this summary yet.`,
  };
};

export const NotReady = ({ visit }: { visit: VisitOutline }) => (
  <EmptyState art={emptyRecordsArt} {...wordsFor(visit, useUser().id)} />
);
