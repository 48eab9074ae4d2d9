import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewInstance,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { KeyboardAvoidingView, KeyboardController } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme';
import { Screen } from './Screen';

interface ScrollScreenProps {
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Actions. They sit at the bottom, above the keyboard, and scroll when space runs out. */
  footer?: ReactNode;
  /** False for rows, which run from edge to edge. */
  hasMargins?: boolean;
  /** For a form that ends in its field. Keeps the field and the footer above the keyboard. */
  hasInput?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ScrollScreen({
  header,
  footer,
  hasMargins = true,
  hasInput = false,
  contentStyle,
  children,
}: ScrollScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom, spacing.lg);
  const scrollViewRef = useRef<ScrollViewInstance>(null);

  function revealInput(): void {
    if (hasInput && KeyboardController.isVisible())
      scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <Screen edges={['top']}>
      {header}
      {/* The open keyboard covers the home bar, so the offset removes the padding for it. */}
      <KeyboardAvoidingView
        enabled={hasInput}
        behavior="padding"
        keyboardVerticalOffset={spacing.lg - paddingBottom}
        style={styles.fill}
      >
        <ScrollView
          ref={scrollViewRef}
          onLayout={revealInput}
          onContentSizeChange={revealInput}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          <View style={[styles.content, hasMargins && styles.margins, contentStyle]}>
            {children}
          </View>
          {footer ? <View style={[styles.footer, styles.margins]}>{footer}</View> : null}
        </ScrollView>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1 },
  margins: { paddingHorizontal: spacing.xl },
  footer: { gap: spacing.md, paddingTop: spacing.lg },
});
