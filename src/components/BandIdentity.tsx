import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tint } from '../styles/colors';
import { Avatar } from './Avatar';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface Props {
  name: string;
  tint?: Tint;
  /** The name, by default. */
  title?: string;
  facts: (string | number | null | undefined)[];
  tag: ReactNode;
}

/** Whom a screen is about, on the band under its title. */
export const BandIdentity = ({
  name,
  tint = 'accent',
  title = name,
  facts,
  tag,
}: Props) => (
  <Row gap={12}>
    <Avatar name={name} size={52} tint={tint} onBand />
    <Column fill gap={2}>
      <Row wrap gap={4} justify="space-between">
        <Text variant="heading" color="onBand" style={styles.title}>
          {title}
        </Text>
        {tag}
      </Row>
      <Text color="onBandMuted">{facts.filter(Boolean).join(' · ')}</Text>
    </Column>
  </Row>
);

const styles = StyleSheet.create({ title: { flexShrink: 1 } });
