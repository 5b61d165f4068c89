import { createContext, useContext, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { palettes, type Palette, type Scheme } from './themes';

const SchemeContext = createContext<Scheme>('dark');

interface ThemeProviderProps {
  appearance?: Scheme | 'system';
  children: ReactNode;
}

export function ThemeProvider({ appearance = 'system', children }: ThemeProviderProps) {
  const system = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = appearance === 'system' ? system : appearance;
  return <SchemeContext value={scheme}>{children}</SchemeContext>;
}

export const useScheme = (): Scheme => useContext(SchemeContext);

export const useColors = (): Palette => palettes[useScheme()];
