import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Sprout from 'lucide-react-native/icons/sprout';
import UsersRound from 'lucide-react-native/icons/users-round';
import { View } from 'react-native';
import { Icon, type IconShape } from '../components/Icon';
import { tabListProps } from '../components/tabListProps';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { radii } from '../styles/spacing';
import { themedStyles } from '../styles/theme';

const ICONS: Record<string, IconShape> = {
  Home: House,
  Visits: CalendarDays,
  Chat: MessageCircle,
  MyHealth: Sprout,
  Community: UsersRound,
  Staff: ClipboardList,
  StaffProfile: CircleUserRound,
};

export const TabBar = ({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps) => {
  const styles = useStyles();

  return (
    <View
      {...tabListProps}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => {
        const { title = route.name, tabBarBadge: count } =
          descriptors[route.key].options;
        const selected = index === state.index;
        const ink = selected ? 'primaryInk' : 'muted';

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={selected}
            aria-label={count ? `${title}, ${count} new` : title}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <View style={[styles.pill, selected && styles.selected]}>
              <Icon icon={ICONS[route.name]} size={22} color={ink} />
              {count ? (
                <View style={styles.badge}>
                  <Text
                    variant="microStrong"
                    color="onAccent"
                    allowFontScaling={false}
                  >
                    {Number(count) > 99 ? '99+' : count}
                  </Text>
                </View>
              ) : null}
            </View>
            <Text
              variant="microStrong"
              color={ink}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  label: { letterSpacing: -0.2 },
  bar: {
    flexDirection: 'row',
    paddingHorizontal: 4,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  tab: { flex: 1, minHeight: 56, paddingTop: 4, alignItems: 'center', gap: 2 },
  pill: {
    width: 56,
    height: 30,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.primarySoft },
  badge: {
    position: 'absolute',
    top: -4,
    left: 32,
    minWidth: 20,
    height: 20,
    paddingHorizontal: 5,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
}));
