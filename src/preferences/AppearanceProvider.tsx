import type { ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';

import { useAppSelector } from '../state/hooks';
import { ColorSchemeContext } from '../theme';
import { selectAppearance } from './preferencesSlice';

interface AppearanceProviderProps {
  children: ReactNode;
}

export function AppearanceProvider({ children }: AppearanceProviderProps) {
  const appearance = useAppSelector(selectAppearance);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ColorSchemeContext>
  );
}
