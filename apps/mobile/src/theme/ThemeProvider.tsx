import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { themes, type Theme, type ThemeName } from './tokens';

const ThemeContext = createContext<Theme>(themes.brand);

interface ThemeProviderProps {
  name: ThemeName;
  children: ReactNode;
}

export function ThemeProvider({ name, children }: ThemeProviderProps): ReactElement {
  return <ThemeContext value={themes[name]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
