import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Headline, Text } from '../../components';
import { spacing } from '../../theme';

export function StepHeading({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.heading}>
      <Headline>{title}</Headline>
      <Text color="textSecondary">{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.md, paddingBottom: spacing.xl },
});
