import type { ReactElement } from 'react';
import { useLayoutDirection } from '../hooks/use-localization';
import { getTextDirection } from '../i18n/text-direction';
import { hasNonLatinLetters } from '../theme';
import { Text, type TextProps } from './Text';

interface UserTextProps extends TextProps {
  /** Shown unless there are `children`, which then hold its styled segments or one of them. */
  text: string;
}

/** What a user wrote. Its font and direction follow `text` instead of the app's language. */
export function UserText({ text, children = text, style, ...props }: UserTextProps): ReactElement {
  const writingDirection = getTextDirection(text, useLayoutDirection());
  return (
    <Text {...props} isLatin={!hasNonLatinLetters(text)} style={[{ writingDirection }, style]}>
      {children}
    </Text>
  );
}
