import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ColorSchemeContext } from '@/hooks/useTheme';
import type { Settings } from '@/lib/settings/settings';
import { COLOR_SCHEMES } from '@/theme/colors';

interface AppearanceProviderProps {
  appearance: Settings['appearance'];
  children: ReactNode;
}

export function AppearanceProvider({
  appearance,
  children,
}: AppearanceProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => {
    // The root view shows through during rotation and navigation.
    void setBackgroundColorAsync(COLOR_SCHEMES[scheme].page);
  }, [scheme]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}
