import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii } from '../styles/spacing';
import { themedStyles } from '../styles/theme';
import { AnnouncedText } from './AnnouncedText';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { useIsCovered } from '../shared/hooks/useIsCovered';

export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose(): void;
  /** Asks first, whichever way the sheet is dismissed. */
  hasUnsavedWork?: boolean;
  footer?: ReactNode;
  children?: ReactNode;
}

const DiscardQuestion = ({
  onKeep,
  onDiscard,
}: {
  onKeep(): void;
  onDiscard(): void;
}) => (
  <>
    <AnnouncedText role="alert" variant="label" centered>
      Close without saving?
    </AnnouncedText>
    <Button title="Keep editing" onPress={onKeep} />
    <Button title="Discard changes" variant="danger" onPress={onDiscard} />
  </>
);

/** A bottom sheet, open while it is mounted. iOS can't swap one for another: change its content instead. */
export const Sheet = ({
  title,
  subtitle,
  onClose,
  hasUnsavedWork,
  footer,
  children,
}: SheetProps) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCovered = useIsCovered();
  const [isAsking, setIsAsking] = useState(false);

  const dismiss = () => {
    if (hasUnsavedWork) {
      Keyboard.dismiss();
      setIsAsking(true);
    } else {
      onClose();
    }
  };

  const actions = isAsking ? (
    <DiscardQuestion onKeep={() => setIsAsking(false)} onDiscard={onClose} />
  ) : (
    footer
  );

  return (
    <Modal
      visible={!isCovered}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={dismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.scrim}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={dismiss}
          style={[styles.outside, { minHeight: insets.top + 12 }]}
        />
        <View
          onAccessibilityEscape={dismiss}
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
              onPress={dismiss}
            />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.scroll}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {actions ? (
            <Column gap={8} style={styles.section}>
              {actions}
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
  scroll: { flexGrow: 0, marginBottom: 8 },
  content: { gap: 12, paddingHorizontal: 20, paddingBottom: 4 },
}));
