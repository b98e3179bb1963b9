import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FixedTheme, lightTheme } from '../styles/theme';
import { Avatar } from './Avatar';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface Props {
  name: string;
  /** The name's initials, by default. */
  picture?: ReactNode;
  facts: (string | number | null | undefined)[];
  tag: ReactNode;
}

/** Whom or what a screen is about, on the band under its title. Dark tints would vanish there, so they stay light. */
export const BandIdentity = ({ name, picture, facts, tag }: Props) => (
  <Row gap={12}>
    <FixedTheme value={lightTheme}>
      {picture ?? <Avatar name={name} size={52} tint="accent" />}
    </FixedTheme>
    <Column fill gap={2}>
      <Row wrap gap={4} justify="space-between">
        <Text
          variant="heading"
          role="heading"
          color="onBand"
          style={styles.name}
        >
          {name}
        </Text>
        <FixedTheme value={lightTheme}>{tag}</FixedTheme>
      </Row>
      <Text color="onBandMuted">{facts.filter(Boolean).join(' · ')}</Text>
    </Column>
  </Row>
);

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
