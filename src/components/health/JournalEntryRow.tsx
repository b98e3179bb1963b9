import type { JournalEntry } from '@andante/contract/journal';
import { dayIn } from '@andante/contract/time';
import type { ReactNode } from 'react';
import { useDeviceZone } from '../../shared/hooks/useDevice';
import { useToday } from '../../shared/hooks/useNow';
import { formatNearDay, formatTime } from '../../utils/dates';
import { moodName } from '../../utils/moods';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { MoodArch } from './MoodArt';

interface Props {
  entry: JournalEntry;
  /** Cuts the text short, where a tap leads to all of it. */
  lines?: number;
  children?: ReactNode;
}

export const JournalEntryRow = ({ entry, lines, children }: Props) => {
  const zone = useDeviceZone();
  const day = formatNearDay(dayIn(entry.createdAt, zone), useToday());

  return (
    <Row gap={12} align="flex-start">
      <MoodArch mood={entry.mood} />
      <Column fill gap={4}>
        <Text numberOfLines={lines}>
          {lines ? entry.text.replace(/\s+/g, ' ') : entry.text}
        </Text>
        <Text variant="caption" color="muted">
          {day}, {formatTime(entry.createdAt, zone)} · {moodName(entry.mood)}
        </Text>
        {children}
      </Column>
    </Row>
  );
};
