import type { SummaryContent } from '@andante/contract/summaries';
import type { Topic } from '@andante/contract/topics';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { DateArch } from '../../../components/Arches';
import { Card, ListCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconLine } from '../../../components/IconLine';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { formatDay } from '../../../utils/dates';
import { countOf } from '../../../utils/words';
import { TopicLine } from './TopicLine';

const LONG_WAITS: Record<number, string> = {
  12: '3 months',
  26: '6 months',
  52: '1 year',
};

export const formatWeeks = (weeks: number): string =>
  LONG_WAITS[weeks] ?? countOf(weeks, 'week');

export const TalkedAbout = ({
  topics,
  summary,
}: {
  topics: Topic[];
  summary: SummaryContent;
}) => (
  <>
    {summary.overview ? (
      <Text variant="reading" selectable>
        {summary.overview}
      </Text>
    ) : null}
    {topics.length > 0 && (
      <ListCard>
        {topics.map(({ id, text }, index) => (
          <TopicLine key={id} index={index} text={text}>
            {summary.answers[id] ? (
              <Text color="muted" selectable>
                {summary.answers[id]}
              </Text>
            ) : (
              <IconLine icon={CornerDownRight} color="accentInk">
                Saved for the follow-up
              </IconLine>
            )}
          </TopicLine>
        ))}
      </ListCard>
    )}
  </>
);

export const SeekHelpCard = ({
  advice,
  children,
}: {
  advice: string;
  children?: ReactNode;
}) => (
  <Card>
    <Column gap={6}>
      <Row>
        <Icon icon={LifeBuoy} color="danger" />
        <Text variant="label" role="heading" fill>
          When to seek help
        </Text>
      </Row>
      <Text selectable>{advice}</Text>
    </Column>
    {children}
  </Card>
);

export const FollowUpCard = ({
  day,
  title,
  children,
}: {
  day: string;
  title: string;
  children: ReactNode;
}) => (
  <Card tint="accent">
    <Row accessible gap={12}>
      <DateArch day={day} tint="plain" />
      <Column fill>
        <Text variant="label">{title}</Text>
        <Text tint="accent">{children}</Text>
      </Column>
    </Row>
  </Card>
);

export const FollowUpAdvice = ({
  day,
  weeks,
  reason,
}: {
  day: string;
  weeks: number;
  reason: string;
}) => (
  <FollowUpCard day={day} title={`Follow up in ${formatWeeks(weeks)}`}>
    Around {formatDay(day)}. {reason}
  </FollowUpCard>
);
