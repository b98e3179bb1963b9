import { useState } from 'react';
import { HillHeader } from '../../../components/Header';
import { Segmented } from '../../../components/Tabs';
import { useReportedComments } from '../../../network/editor';
import { countOf } from '../../../utils/words';
import { ArticleList } from './ArticleList';
import { ReportedList } from './ReportedList';

type Section = 'articles' | 'reported';

export const EditorScreen = () => {
  const [section, setSection] = useState<Section>('articles');
  const waiting = useReportedComments('waiting').data?.pages[0].waitingCount;
  const List = section === 'articles' ? ArticleList : ReportedList;

  const subtitle = waiting
    ? `${countOf(waiting, 'comment needs', 'comments need')} a look`
    : 'Articles and comments';

  return (
    <List hero={<HillHeader title="Editor" subtitle={subtitle} />}>
      <Segmented<Section>
        options={[
          { value: 'articles', label: 'Articles' },
          {
            value: 'reported',
            label: waiting ? `Reported (${waiting})` : 'Reported',
          },
        ]}
        value={section}
        onChange={setSection}
      />
    </List>
  );
};
