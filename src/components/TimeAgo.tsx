import { useDeviceZone } from '../shared/hooks/useDevice';
import { useNow } from '../shared/hooks/useNow';
import { formatAgo } from '../utils/formatAgo';
import { Text } from './Text';

export const TimeAgo = ({ time }: { time: string }) => (
  <Text variant="caption" color="muted">
    {formatAgo(time, useDeviceZone(), useNow(60))}
  </Text>
);
