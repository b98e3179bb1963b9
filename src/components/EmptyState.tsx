import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { emptyOpeningsArt } from '../assets/art/scenes';
import { useTheme } from '../styles/theme';
import { Column } from './Layout';
import { SceneArt } from './SceneArt';
import { Text } from './Text';

interface Props {
  art?: string;
  title?: string;
  message?: string;
  /** What to do next. */
  children?: ReactNode;
}

export const EmptyState = ({
  art = emptyOpeningsArt,
  title,
  message,
  children,
}: Props) => (
  <Column gap={16} style={styles.state}>
    <Column gap={8} align="center">
      <SceneArt art={art} />
      {title ? (
        <Text variant="title" centered>
          {title}
        </Text>
      ) : null}
      {message ? (
        <Text variant="reading" color="muted" centered>
          {message}
        </Text>
      ) : null}
    </Column>
    {children ? <Column gap={8}>{children}</Column> : null}
  </Column>
);

export const Loading = () => (
  <ActivityIndicator
    aria-label="Loading"
    size="large"
    color={useTheme().colors.primary}
    style={styles.loading}
  />
);

const styles = StyleSheet.create({
  state: { paddingVertical: 12 },
  loading: { padding: 40 },
});
