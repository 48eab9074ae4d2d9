import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, iconSizes, sizes, spacing } from '../theme';
import { ErrorText } from './ErrorText';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'disabled' | 'testID'
> {
  title: string;
  description?: string;
  errorText?: string | null;
  /** The current setting, shown at the end. */
  value?: string;
  icon?: LucideIcon;
  isIconDirectional?: boolean;
  trailing?: ReactNode;
  /** For a row that opens a screen or a list of choices. */
  hasChevron?: boolean;
  hasBorder?: boolean;
  isDestructive?: boolean;
  isEmphasized?: boolean;
  onPress?: () => void;
}

export function Row({
  title,
  description,
  errorText,
  value,
  icon,
  isIconDirectional,
  trailing,
  hasChevron = false,
  hasBorder = true,
  isDestructive = false,
  isEmphasized = false,
  onPress,
  ...props
}: RowProps): ReactElement {
  const styles = useStyles();
  const color = isDestructive ? 'textError' : 'textPrimary';
  const style = [styles.row, hasBorder && styles.bordered, props.disabled && styles.disabled];
  const content = (
    <>
      {icon && (
        <Icon icon={icon} isDirectional={isIconDirectional} size={iconSizes.md} color={color} />
      )}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text color={color} weight={isEmphasized ? 600 : 400} style={styles.text}>
            {title}
          </Text>
          {value !== undefined && (
            <Text variant="secondary" color="textSecondary" style={styles.text}>
              {value}
            </Text>
          )}
        </View>
        {description !== undefined && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
        {errorText ? (
          <View style={styles.error}>
            <ErrorText text={errorText} />
          </View>
        ) : null}
      </View>
      {trailing}
      {hasChevron && (
        <Icon icon={ChevronRight} isDirectional size={iconSizes.md} color="textSecondary" />
      )}
    </>
  );

  if (!onPress) {
    return (
      <View accessible testID={props.testID} style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable {...props} feedback="highlight" onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  bordered: { borderBottomWidth: sizes.border, borderBottomColor: colors.border },
  disabled: { opacity: 0.5 },
  texts: { flex: 1, gap: spacing.xxs },
  // The value moves under the title when both do not fit on one line.
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { flexShrink: 1 },
  error: { paddingTop: spacing.sm },
}));
