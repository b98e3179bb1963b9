import type { ReactNode } from 'react';
import { Row } from './Layout';
import { Text } from './Text';

/** A heading, with a link or a short note at its end. */
export const SectionHeader = ({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}) => (
  <Row>
    <Text variant="heading" role="heading" fill>
      {title}
    </Text>
    {children}
  </Row>
);
