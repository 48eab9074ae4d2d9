import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useServices } from '../../hooks';
import type { CallVideoProps } from '../../platform/webrtc';
import { useTheme } from '../../theme';

/** Darkens the top and the bottom, so that the text there is legible on any picture. */
const SCRIM_STOPS = [
  { offset: 0, opacity: 0.8 },
  { offset: 0.13, opacity: 0.6 },
  { offset: 0.28, opacity: 0 },
  { offset: 0.66, opacity: 0 },
  { offset: 0.9, opacity: 0.7 },
  { offset: 1, opacity: 0.85 },
];

interface VideoBackdropProps extends CallVideoProps {
  isDimmed: boolean;
}

export function VideoBackdrop({ isDimmed, ...video }: VideoBackdropProps): ReactElement {
  const { VideoView } = useServices().platform.webRtc;
  const { colors } = useTheme();
  return (
    <View testID="main-video" aria-hidden style={StyleSheet.absoluteFill}>
      <VideoView {...video} />
      <View style={[StyleSheet.absoluteFill, isDimmed && { backgroundColor: colors.scrim }]}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id="call-scrim" x1="0" y1="0" x2="0" y2="1">
              {SCRIM_STOPS.map(({ offset, opacity }) => (
                <Stop key={offset} offset={offset} stopColor={colors.black} stopOpacity={opacity} />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#call-scrim)" />
        </Svg>
      </View>
    </View>
  );
}
