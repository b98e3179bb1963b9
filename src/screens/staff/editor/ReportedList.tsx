import {
  type ReportedQuery,
  REPORTS_TO_HIDE,
} from '@andante/contract/comments';
import { useState } from 'react';
import { emptyAllClearArt } from '../../../assets/art/scenes';
import { ChipGroup } from '../../../components/ChipGroup';
import { EmptyState } from '../../../components/EmptyState';
import { ListScreen } from '../../../components/ListScreen';
import type { ScreenProps } from '../../../components/Screen';
import type { Option } from '../../../components/Tabs';
import { Text } from '../../../components/Text';
import { useReportedComments } from '../../../network/editor';
import { itemsOf } from '../../../network/queryClient';
import { ReportedCard } from './ReportedCard';

type Status = ReportedQuery['status'];

const FILTERS: Option<Status>[] = [
  { value: 'waiting', label: 'To review' },
  { value: 'reviewed', label: 'Reviewed' },
];

const WORDS = {
  waiting: {
    rule: `After ${REPORTS_TO_HIDE} reports, a comment hides until you review it.`,
    empty: { title: 'All clear', message: 'No comment is waiting for you.' },
  },
  reviewed: {
    rule: 'A decision stands until an editor changes it.',
    empty: {
      title: 'Nothing reviewed yet',
      message: 'Comments that you hide or keep are listed here.',
    },
  },
};

export const ReportedList = ({ hero, children }: ScreenProps) => {
  const [status, setStatus] = useState<Status>('waiting');
  const comments = useReportedComments(status);

  return (
    <ListScreen
      hero={hero}
      query={comments}
      items={itemsOf(comments.data)}
      renderItem={comment => <ReportedCard comment={comment} />}
      empty={<EmptyState art={emptyAllClearArt} {...WORDS[status].empty} />}
    >
      {children}
      <ChipGroup
        label="Show"
        options={FILTERS}
        value={status}
        onChange={setStatus}
      />
      <Text color="muted">{WORDS[status].rule}</Text>
    </ListScreen>
  );
};
