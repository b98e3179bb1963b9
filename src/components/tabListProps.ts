import { Platform, type ViewProps } from 'react-native';

/** For the view around tabs. iOS has no role for a tab, only one for the bar, which mustn't be flattened away. */
export const tabListProps = Platform.select<ViewProps>({
  ios: { accessibilityRole: 'tabbar', collapsable: false },
  default: { role: 'tablist' },
});
