import type { ComponentProps } from 'react';
import { ScrollView } from 'react-native';
import { themedStyles } from '../styles/theme';
import { EmptyState } from './EmptyState';
import { Text } from './Text';

/** Fills the window when the app itself can't be shown. It needs neither navigation nor the store. */
export const TroubleScreen = (props: ComponentProps<typeof EmptyState>) => {
  const styles = useStyles();

  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState {...props} />
      <Text color="muted" centered>
        In an emergency, call 911. In a crisis, call or text 988.
      </Text>
    </ScrollView>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.ground },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 24,
    paddingVertical: 60,
  },
}));
