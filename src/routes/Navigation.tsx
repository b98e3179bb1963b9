import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { useTheme } from '../styles/theme';
import { navigationRef } from './navigationRef';

export const Navigation = ({ children }: { children: ReactNode }) => {
  const { isDark, colors } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.ground },
    }),
    [isDark, colors],
  );

  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      {children}
    </NavigationContainer>
  );
};
