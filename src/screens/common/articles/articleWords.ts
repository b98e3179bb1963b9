import type { ArticleSummary } from '@andante/contract/articles';
import { dayIn } from '@andante/contract/time';
import { useDeviceZone } from '../../../shared/hooks/useDevice';
import { useToday } from '../../../shared/hooks/useNow';
import { formatDay, formatFullDay } from '../../../utils/dates';

type Dated = Pick<ArticleSummary, 'publishedAt' | 'readingMinutes'>;

export const formatReadingTime = ({ readingMinutes }: Dated): string =>
  `${readingMinutes}\u00A0min\u00A0read`;

/** "Jan 6 · 5 min read". A draft is dated today. */
export const useDateLine = (article: Dated): string => {
  const zone = useDeviceZone();
  const today = useToday();
  const day = article.publishedAt ? dayIn(article.publishedAt, zone) : today;
  const isThisYear = day.slice(0, 4) === today.slice(0, 4);

  return `${isThisYear ? formatDay(day, 'MMM D') : formatFullDay(day)} · ${formatReadingTime(article)}`;
};
