import type { ReactElement, ReactNode } from 'react';
import { createThemedStyles, radii, sizes } from '../theme';
import { Icon, type IconProps } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends IconProps, Omit<TouchableProps, 'children' | 'feedback'> {
  /** Read by the screen reader. */
  label: string;
  isFilled?: boolean;
  /** Drawn over the icon, for a badge. */
  children?: ReactNode;
}

export function IconButton({
  icon,
  size,
  color,
  isDirectional,
  label,
  isFilled = false,
  children,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      aria-label={label}
      feedback={isFilled ? 'dim' : 'highlight'}
      style={[styles.button, isFilled && styles.filled, props.disabled && styles.disabled, style]}
    >
      <Icon
        icon={icon}
        size={size}
        color={isFilled ? 'onAccent' : color}
        isDirectional={isDirectional}
      />
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  filled: { backgroundColor: colors.accent },
  disabled: { opacity: 0.4 },
}));
