import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { type IconShape, IconTile } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import type { Tint } from '../../../styles/colors';

interface Props {
  title: string;
  icon: IconShape;
  tint?: Tint;
  facts: string[];
  children?: ReactNode;
}

/** A list with bullets rather than checks, since not all of it is good news. */
export const FactsCard = ({ title, icon, tint, facts, children }: Props) => (
  <Card>
    <Row gap={12}>
      <IconTile icon={icon} tint={tint} />
      <Text variant="heading" role="heading" fill>
        {title}
      </Text>
    </Row>
    <Column gap={6}>
      {facts.map(fact => (
        <Row key={fact} align="flex-start">
          <Text aria-hidden color="muted">
            •
          </Text>
          <Text fill>{fact}</Text>
        </Row>
      ))}
    </Column>
    {children}
  </Card>
);
