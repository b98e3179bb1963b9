import type { ComponentProps } from 'react';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** Text that a screen reader says when it appears or changes. */
export const AnnouncedText = (
  props: ComponentProps<typeof Text> & { children: string },
) => {
  useAnnouncement(props.children);
  return <Text {...props} />;
};
