import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Text } from './Text';

/** A titled group of rows. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View>
      <Text role="heading" variant="overline" color="textSecondary" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.lg, paddingTop: spacing.xl, paddingBottom: spacing.xs },
});
