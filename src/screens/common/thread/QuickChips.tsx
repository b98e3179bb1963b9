import { type ReactNode, useSyncExternalStore } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { THREAD_GUTTER } from './MessageList';

const onKeyboardChange = (listener: () => void) => {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
};

/** A row of chips that scrolls sideways. With the keyboard up, it leaves its room to the messages. */
export const QuickChips = ({ children }: { children: ReactNode }) => {
  const isKeyboardUp = useSyncExternalStore(onKeyboardChange, () =>
    Keyboard.isVisible(),
  );
  if (isKeyboardUp) {
    return null;
  }

  return (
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
};

const styles = StyleSheet.create({
  chips: {
    gap: 8,
    paddingHorizontal: THREAD_GUTTER,
    paddingTop: 4,
    paddingBottom: 8,
  },
});
