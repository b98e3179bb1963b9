import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '../styles/spacing';
import { themedStyles } from '../styles/theme';
import { OfflineBanner } from './OfflineBanner';
import { Pinned } from './textScale';
import { type Refreshable, usePullToRefresh } from './usePullToRefresh';

interface FrameProps {
  /** Pinned at the top: a Header, with any tabs or bar under it. */
  header?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  sunken?: boolean;
  /** What the screen shows, so that it can be refreshed and a failed refresh can be retried. */
  queries?: Refreshable[];
  children?: ReactNode;
}

/** Safe areas, the keyboard and the offline banner, around content that does its own scrolling. */
export const ScreenFrame = ({
  header,
  footer,
  sunken,
  queries,
  hasHero,
  children,
}: FrameProps & { hasHero?: boolean }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;

  // Android needs the padding too: edge-to-edge windows no longer shrink for the keyboard.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.screen, sunken && styles.sunken]}
    >
      <View style={[styles.statusBar, { height: insets.top }]} />
      <Pinned>
        {/* A hero continues the header's band, so the banner can't go between them. */}
        {hasHero && <OfflineBanner queries={queries} />}
        {header}
        {!hasHero && <OfflineBanner queries={queries} />}
      </Pinned>
      <View style={styles.body}>{children}</View>
      {footer ? (
        <View style={styles.footer}>
          <Pinned>{footer}</Pinned>
        </View>
      ) : null}
      <View
        style={[footer ? styles.underFooter : null, { height: bottomInset }]}
      />
    </KeyboardAvoidingView>
  );
};

export interface ScreenProps extends FrameProps {
  /** Full width above the content, and scrolls with it: a HillHeader or a cover. */
  hero?: ReactNode;
}

/** A screen whose content scrolls, with the usual gutter and gaps. */
export const Screen = ({ hero, children, ...frame }: ScreenProps) => {
  const styles = useStyles();
  const refreshControl = usePullToRefresh(frame.queries ?? []);

  return (
    <ScreenFrame {...frame} hasHero={Boolean(hero)}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={styles.scroll}
      >
        {hero}
        <View style={styles.content}>{children}</View>
      </ScrollView>
    </ScreenFrame>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  sunken: { backgroundColor: colors.sunken },
  statusBar: { backgroundColor: colors.band },
  body: { flex: 1 },
  scroll: { flexGrow: 1 },
  content: { padding: GUTTER, gap: 12 },
  footer: {
    paddingVertical: 12,
    paddingHorizontal: GUTTER,
    gap: 8,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  underFooter: { backgroundColor: colors.card },
}));
