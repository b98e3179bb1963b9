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
import { useIsCovered } from '../shared/hooks/useIsCovered';
import { MAX_TEXT_SCALE } from '../styles/fonts';
import { radii, SHEET_GUTTER } from '../styles/spacing';
import { themedStyles } from '../styles/theme';
import { AnnouncedText } from './AnnouncedText';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Pinned, TextScaleLimit } from './textScale';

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

/** A sheet's title, buttons and ways to close, around content that does its own scrolling. */
export const SheetFrame = ({
  title,
  onClose,
  hasUnsavedWork,
  footer,
  children,
}: Omit<SheetProps, 'subtitle'>) => {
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
          <Row align="flex-start" style={styles.top}>
            <Text variant="title" fill style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon={X}
              label="Close"
              ground="neutral"
              onPress={dismiss}
            />
          </Row>
          {/* The sheet may have been opened from something pinned. */}
          <TextScaleLimit value={MAX_TEXT_SCALE}>{children}</TextScaleLimit>
          {actions ? (
            <Column gap={8} style={styles.actions}>
              <Pinned>{actions}</Pinned>
            </Column>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

/** A bottom sheet, open while it is mounted. iOS can't swap one for another: change its content instead. */
export const Sheet = ({ subtitle, children, ...frame }: SheetProps) => {
  const styles = useStyles();

  return (
    <SheetFrame {...frame}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={styles.page}
      >
        {subtitle ? <Text color="muted">{subtitle}</Text> : null}
        <Column gap={12} style={styles.content}>
          {children}
        </Column>
      </ScrollView>
    </SheetFrame>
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
  top: { paddingHorizontal: SHEET_GUTTER },
  title: { paddingTop: 6 },
  actions: { paddingHorizontal: SHEET_GUTTER, paddingBottom: 12 },
  scroll: { flexGrow: 0, marginBottom: 8 },
  page: { paddingHorizontal: SHEET_GUTTER, paddingBottom: 4 },
  content: { paddingTop: 12 },
}));
