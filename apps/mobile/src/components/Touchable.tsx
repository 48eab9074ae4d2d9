import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** `dim` suits filled shapes and text; `highlight` suits rows and bare icons. */
  feedback?: 'dim' | 'highlight';
  style?: StyleProp<ViewStyle>;
}

/** A `Pressable` that has the button role and shows a press. */
export function Touchable({ feedback = 'dim', style, ...props }: TouchableProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [style, pressed && styles[feedback]]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  dim: { opacity: 0.72, transform: [{ scale: 0.985 }] },
  highlight: { backgroundColor: colors.pressed },
}));
