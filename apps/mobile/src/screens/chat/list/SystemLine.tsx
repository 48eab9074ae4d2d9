import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components';
import { spacing, type ColorName } from '../../../theme';

const ICON_SIZE = 14;

interface SystemLineProps {
  icon: LucideIcon;
  text: string;
  color?: ColorName;
  onPress?: () => void;
}

/** A centred line between bubbles. */
export function SystemLine({
  icon,
  text,
  color = 'textSecondary',
  onPress,
}: SystemLineProps): ReactElement {
  // The icon is inline, so that it stays beside the first word when the text wraps.
  const content = (
    <Text variant="caption" isCentered>
      <View style={styles.icon}>
        <Icon icon={icon} size={ICON_SIZE} color={color} />
      </View>
      <Text variant="caption" color={color}>
        {text}
      </Text>
    </Text>
  );
  return onPress ? (
    <Touchable testID="system-line" hitSlop={spacing.sm} onPress={onPress} style={styles.line}>
      {content}
    </Touchable>
  ) : (
    <View testID="system-line" accessible style={styles.line}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  icon: {
    width: ICON_SIZE + spacing.sm - spacing.xxs,
    height: ICON_SIZE,
    transform: [{ translateY: spacing.xxs }],
  },
});
