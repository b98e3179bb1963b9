import type { ReactNode } from 'react';
import { SplitRow } from './Layout';
import { Text } from './Text';

/** A heading, with a link or a short note at its end. */
export const SectionHeader = ({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}) => (
  <SplitRow end={children}>
    <Text variant="heading" role="heading">
      {title}
    </Text>
  </SplitRow>
);
