import {
  createContext,
  Fragment,
  use,
  useId,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { ServicesContext, useServiceScopes } from '../hooks/use-services';
import { ThemeProvider, useTheme } from '../theme';

type SheetsById = ReadonlyMap<string, ReactNode>;

const SheetHostContext = createContext<
  ((update: (sheets: SheetsById) => SheetsById) => void) | null
>(null);

/** Draws the sheets of its descendants above `children`, which it then hides from screen readers. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [sheets, setSheets] = useState<SheetsById>(new Map());
  return (
    <SheetHostContext value={setSheets}>
      <View aria-hidden={sheets.size > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {Array.from(sheets, ([id, sheet]) => (
        <Fragment key={id}>{sheet}</Fragment>
      ))}
    </SheetHostContext>
  );
}

/** Renders `children` in the nearest `SheetHost`, with the theme and services of this position. */
export function SheetPortal({ children }: { children: ReactNode }): null {
  const setSheets = use(SheetHostContext);
  if (!setSheets) throw new Error('SheetPortal requires a SheetHost ancestor');
  const id = useId();
  const theme = useTheme();
  const scopes = useServiceScopes();

  useLayoutEffect(() => {
    const sheet = (
      <ServicesContext value={scopes}>
        <ThemeProvider name={theme.name}>{children}</ThemeProvider>
      </ServicesContext>
    );
    setSheets((sheets) => new Map(sheets).set(id, sheet));
  }, [setSheets, id, theme, scopes, children]);

  useLayoutEffect(
    () => () => setSheets((sheets) => new Map([...sheets].filter(([sheetId]) => sheetId !== id))),
    [setSheets, id],
  );

  return null;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
