import type { ReactElement } from 'react';
import { Text, useIsLatin, type TextProps } from './Text';

const FULL_STOP = '.';
const FINAL_PUNCTUATION = /[.!?…]$/;

interface HeadlineProps extends Pick<TextProps, 'isCentered' | 'isLatin' | 'style'> {
  /** Without a full stop: Latin text gets one in the accent colour. */
  children: string;
  variant?: 'wordmark' | 'headline' | 'title';
}

export function Headline({
  children,
  variant = 'headline',
  ...props
}: HeadlineProps): ReactElement {
  const isLatinContent = useIsLatin(children);
  const isLatin = props.isLatin ?? isLatinContent;
  return (
    <Text {...props} role="heading" aria-label={children} variant={variant} isLatin={isLatin}>
      {children}
      {isLatin && !FINAL_PUNCTUATION.test(children) && (
        <Text aria-hidden variant={variant} color="textAccent" isLatin>
          {FULL_STOP}
        </Text>
      )}
    </Text>
  );
}
