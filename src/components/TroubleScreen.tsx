import { EMERGENCY_LINE } from '@andante/contract/guidance/helplines';
import type { ComponentProps } from 'react';
import { ScrollView, StatusBar } from 'react-native';
import { themedStyles, useTheme } from '../styles/theme';
import { EmptyState } from './EmptyState';
import { Text } from './Text';

/** Fills the window when the app itself can't be shown. It needs neither navigation nor the store. */
export const TroubleScreen = (props: ComponentProps<typeof EmptyState>) => {
  const styles = useStyles();
  const { isDark } = useTheme();

  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <EmptyState {...props} />
      <Text color="muted" centered>
        {EMERGENCY_LINE}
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
