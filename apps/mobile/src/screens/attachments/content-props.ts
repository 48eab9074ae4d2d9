import type { ReactNode } from 'react';
import type { AttachmentMessage } from '../../database/attachment-queries';
import type { ColorName } from '../../theme';

/** Photos, files and voice notes share one width, so that a run of them lines up. */
export const CONTENT_WIDTH = 264;

export interface ContentProps {
  message: AttachmentMessage;
  maxWidth: number;
  /** The time and the tick, which a file or a voice note places itself. */
  footer: ReactNode;
  onLongPress?: () => void;
}

export type ContentColors = Record<'primary' | 'secondary' | 'accent' | 'error', ColorName>;

export const SURFACE_COLORS: ContentColors = {
  primary: 'textPrimary',
  secondary: 'textSecondary',
  accent: 'textAccent',
  error: 'textError',
};

/** For the user's own bubbles, which have the accent fill. */
export const ACCENT_COLORS: ContentColors = {
  primary: 'onAccent',
  secondary: 'onAccentSecondary',
  accent: 'onAccent',
  error: 'onAccent',
};
