import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/use-announcement';
import { iconSizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** An inline error that the screen reader announces. Renders nothing without `text`. */
export function ErrorText({ text }: { text: string | null | undefined }): ReactElement | null {
  useAnnouncement(text);
  if (!text) return null;
  return (
    <View role="alert" style={styles.row}>
      <Icon icon={CircleAlert} size={iconSizes.md} color="textError" />
      <Text variant="secondary" color="textError" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  text: { flexShrink: 1 },
});
