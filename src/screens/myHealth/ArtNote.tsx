import type { ReactNode } from 'react';
import { Art } from '../../components/Art';
import { Column, Row } from '../../components/Layout';

/** A few lines with a small drawing at their side. */
export const ArtNote = ({
  art,
  children,
}: {
  art: string;
  children: ReactNode;
}) => (
  <Row gap={4}>
    <Column fill gap={2}>
      {children}
    </Column>
    <Art art={art} width={92} height={80} fit="xMidYMid slice" />
  </Row>
);
