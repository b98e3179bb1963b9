import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { THREAD_GUTTER } from './MessageList';

/** A row of chips above the composer, which scrolls sideways. */
export const QuickChips = ({ children }: { children: ReactNode }) => (
  <View>
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  </View>
);

const styles = StyleSheet.create({
  chips: {
    gap: 8,
    paddingHorizontal: THREAD_GUTTER,
    paddingTop: 4,
    paddingBottom: 8,
  },
});
