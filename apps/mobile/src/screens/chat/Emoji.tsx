import type { ReactElement } from 'react';
import { Text } from '../../components';

const LINE_HEIGHT_RATIO = 1.25;

/** Emoji drawn as a picture, at a size that the text size setting does not change. */
export function Emoji({ size, children }: { size: number; children: string }): ReactElement {
  return (
    <Text
      isLatin={false}
      allowFontScaling={false}
      style={{ fontSize: size, lineHeight: Math.round(size * LINE_HEIGHT_RATIO) }}
    >
      {children}
    </Text>
  );
}
