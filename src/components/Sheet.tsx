import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii } from '../styles/spacing';
import { themedStyles } from '../styles/theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { useIsCovered } from '../shared/hooks/useIsCovered';

export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose(): void;
  footer?: ReactNode;
  children?: ReactNode;
}

/** A bottom sheet, open while it is mounted. iOS can't swap one for another: change its content instead. */
export const Sheet = ({
  title,
  subtitle,
  onClose,
  footer,
  children,
}: SheetProps) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCovered = useIsCovered();

  return (
    <Modal
      visible={!isCovered}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.scrim}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[styles.outside, { minHeight: insets.top + 12 }]}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom + 4 }]}
        >
          <View style={styles.handle} />
          <Row align="flex-start" style={styles.section}>
            <Column fill gap={2} style={styles.titles}>
              <Text variant="title">{title}</Text>
              {subtitle ? <Text color="muted">{subtitle}</Text> : null}
            </Column>
            <IconButton
              icon={X}
              label="Close"
              ground="neutral"
              onPress={onClose}
            />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.scroll}
            contentContainerStyle={[styles.section, styles.content]}
          >
            {children}
          </ScrollView>
          {footer ? (
            <Column gap={8} style={styles.section}>
              {footer}
            </Column>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outside: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginVertical: 10,
    borderRadius: radii.full,
    backgroundColor: colors.line,
  },
  titles: { paddingTop: 4 },
  section: { paddingHorizontal: 20, paddingBottom: 12 },
  scroll: { flexGrow: 0 },
  content: { gap: 12 },
}));
