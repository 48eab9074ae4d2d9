import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  useExclusiveGestures,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { AttachmentMessage } from '../../database/attachment-queries';
import { useLayoutDirection } from '../../hooks';
import { spacing } from '../../theme';
import type { Size } from '../../utils/geometry';
import { type Swipe, useSwipe } from './use-swipe';
import { useZoom, type Zoom } from './use-zoom';

interface MediaPagerProps {
  /** The current item and its neighbours, oldest first. */
  messages: readonly AttachmentMessage[];
  current: AttachmentMessage;
  /** Of `current`, counted from the item that was opened. */
  pageIndex: number;
  renderPage: (message: AttachmentMessage) => ReactNode;
  onPageChange: (step: number) => void;
  onTap: () => void;
  onDismiss: () => void;
}

interface PageProps {
  index: number;
  stride: number;
  isCurrent: boolean;
  swipe: Swipe;
  zoom: Zoom;
  children: ReactNode;
}

function getFittedSize({ attachment }: AttachmentMessage, viewport: Size): Size {
  const { width = viewport.width, height = viewport.height } = attachment;
  const scale = Math.min(viewport.width / width, viewport.height / height);
  return { width: width * scale, height: height * scale };
}

function Page({ index, stride, isCurrent, swipe, zoom, children }: PageProps): ReactElement {
  const { position, dismissDistance } = swipe;
  const { scale, x, y } = zoom;
  const style = useAnimatedStyle(() => ({
    transform: [
      { translateX: (index - position.get()) * stride + (isCurrent ? x.get() : 0) },
      { translateY: dismissDistance.get() + y.get() },
      { scale: isCurrent ? scale.get() : 1 },
    ],
  }));
  return (
    <Animated.View aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, style]}>
      {children}
    </Animated.View>
  );
}

export function MediaPager({
  messages,
  current,
  pageIndex,
  renderPage,
  onPageChange,
  onTap,
  onDismiss,
}: MediaPagerProps): ReactElement {
  const viewport = useSafeAreaFrame();
  const pageStride = (viewport.width + spacing.lg) * (useLayoutDirection() === 'rtl' ? -1 : 1);
  const currentIndex = messages.indexOf(current);

  const zoom = useZoom(viewport, getFittedSize(current, viewport));
  const swipe = useSwipe({
    zoom,
    pageStride,
    pageIndex,
    hasOlder: currentIndex > 0,
    hasNewer: currentIndex < messages.length - 1,
    onPageChange,
    onDismiss,
  });
  const singleTap = useTapGesture({ runOnJS: true, onActivate: onTap });
  const gesture = useCompetingGestures(
    useSimultaneousGestures(zoom.pinch, swipe.pan),
    useExclusiveGestures(zoom.doubleTap, singleTap),
  );

  const { dismissDistance } = swipe;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: 1 - dismissDistance.get() / viewport.height,
  }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.pager, fadeStyle]}>
        {messages.map((message, index) => (
          <Page
            key={message.id}
            index={pageIndex + index - currentIndex}
            stride={pageStride}
            isCurrent={message === current}
            swipe={swipe}
            zoom={zoom}
          >
            {renderPage(message)}
          </Page>
        ))}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pager: { overflow: 'hidden' },
});
