import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { iconSizes, spacing } from '../theme';
import { Headline } from './Headline';
import { Icon } from './Icon';
import { Logo } from './Logo';
import { Text } from './Text';
import { Tile } from './Tile';

const TILE_SIZE = 72;

interface EmptyStateProps {
  /** Defaults to the logo. */
  icon?: LucideIcon;
  title: string;
  body?: string;
  isError?: boolean;
  /** The next step, usually a button. */
  children?: ReactNode;
}

/** A centred empty, error or permission-denied state that fills its parent. */
export function EmptyState({
  icon,
  title,
  body,
  isError = false,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {icon ? (
        <Tile size={TILE_SIZE}>
          <Icon icon={icon} size={iconSizes.xl} color={isError ? 'textError' : 'textAccent'} />
        </Tile>
      ) : (
        <Logo />
      )}
      <Headline variant="title" isCentered style={styles.title}>
        {title}
      </Headline>
      {body !== undefined && (
        <Text color="textSecondary" isCentered style={styles.body}>
          {body}
        </Text>
      )}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
  title: { alignSelf: 'stretch', marginTop: spacing.sm },
  body: { width: '100%', maxWidth: 300 },
  actions: { minWidth: 160, gap: spacing.md, marginTop: spacing.md },
});
