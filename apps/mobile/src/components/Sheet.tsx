import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useBackButton } from '../hooks/use-back-button';
import { createThemedStyles, durations, radii, spacing } from '../theme';
import { Headline } from './Headline';
import { SheetPortal } from './SheetHost';
import { Text } from './Text';

const DRAG_ACTIVATION_DISTANCE = 10;
const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 800;

export interface SheetProps {
  isOpen: boolean;
  /** Called for a drag down, a tap outside and Android's Back button. */
  onClose: () => void;
  title?: string;
  description?: string;
  /** Names a sheet without a `title` for the screen reader. */
  label?: string;
  /** Floats on the backdrop, directly above the panel. */
  accessory?: ReactNode;
  /** True for buttons and text. Rows bring their own margins. */
  hasMargins?: boolean;
  children: ReactNode;
}

/** A bottom sheet. It can be rendered anywhere: the nearest `SheetHost` draws it. */
export function Sheet(props: SheetProps): ReactElement | null {
  // Stays true after `isOpen` turns false, until the closing animation ends.
  const [isMounted, setIsMounted] = useState(props.isOpen);
  const handleHidden = useCallback(() => setIsMounted(false), []);
  if (props.isOpen && !isMounted) setIsMounted(true);
  if (!isMounted) return null;
  return (
    <SheetPortal>
      <SheetPanel {...props} onHidden={handleHidden} />
    </SheetPortal>
  );
}

function SheetPanel({
  isOpen,
  onClose,
  onHidden,
  title,
  description,
  label = title,
  accessory,
  hasMargins = false,
  children,
}: SheetProps & { onHidden: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const panelHeight = useSharedValue(useWindowDimensions().height);
  const openProgress = useSharedValue(0);
  const dragDistance = useSharedValue(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const isScrollable = contentHeight > viewportHeight + 1;

  useBackButton(isOpen, onClose);

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      dragDistance.set(0);
    }
    openProgress.set(
      withTiming(isOpen ? 1 : 0, { duration: durations.sheet }, (isFinished) => {
        if (isFinished && !isOpen) scheduleOnRN(onHidden);
      }),
    );
  }, [isOpen, onHidden, openProgress, dragDistance]);

  const dragGesture = usePanGesture({
    activeOffsetY: DRAG_ACTIVATION_DISTANCE,
    // Content that scrolls keeps its vertical drags, and only the top of the panel dismisses.
    hitSlop: isScrollable ? { top: 0, height: spacing.xxl * 2 } : 0,
    onUpdate: ({ translationY }) => {
      dragDistance.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose);
      else dragDistance.set(withTiming(0, { duration: durations.fade }));
    },
  });

  const fadeStyle = useAnimatedStyle(() => ({ opacity: openProgress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openProgress.get()) * panelHeight.get() + dragDistance.get() }],
  }));

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={label}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.dialog, !isOpen && styles.closing]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={() => onClose()}
          style={styles.backdrop}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[styles.stack, { paddingTop: insets.top + spacing.xl }]}
      >
        {accessory ? (
          <Animated.View pointerEvents="box-none" style={fadeStyle}>
            {accessory}
          </Animated.View>
        ) : null}
        <GestureDetector gesture={dragGesture}>
          <Animated.View
            onLayout={(event) => panelHeight.set(event.nativeEvent.layout.height)}
            style={[styles.panel, slideStyle]}
          >
            <View style={styles.handle} />
            <ScrollView
              scrollEnabled={isScrollable}
              keyboardShouldPersistTaps="handled"
              onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
              onContentSizeChange={(_width, height) => setContentHeight(height)}
              contentContainerStyle={{ paddingBottom: Math.max(insets.bottom, spacing.lg) }}
            >
              {title !== undefined && (
                <View style={styles.heading}>
                  <Headline variant="title">{title}</Headline>
                  {description !== undefined && (
                    <Text variant="secondary" color="textSecondary">
                      {description}
                    </Text>
                  )}
                </View>
              )}
              <View style={hasMargins ? styles.paddedContent : styles.rows}>{children}</View>
            </ScrollView>
          </Animated.View>
        </GestureDetector>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dialog: { overflow: 'hidden' },
  closing: { pointerEvents: 'none' },
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  stack: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: colors.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  heading: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
  rows: { paddingHorizontal: spacing.sm },
  paddedContent: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingTop: spacing.md },
}));
