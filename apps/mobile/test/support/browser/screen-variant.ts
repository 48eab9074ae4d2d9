import path from 'node:path';
import { z } from 'zod';

export const SCREEN_SIZES = {
  regular: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
};

export const screenVariantSchema = z.object({
  size: z.enum(['regular', 'small']).default('regular'),
  language: z.string().default('en'),
  /** The system text size in percent. */
  text: z.coerce.number().default(100),
  /** Absent means both. */
  theme: z.enum(['light', 'dark']).optional(),
  /** Device pixels per point. */
  density: z.coerce.number().default(1),
});

export type ScreenVariant = z.infer<typeof screenVariantSchema>;

/** `npm run screenshots` passes its options to Playwright's processes in SCREEN_VARIANT. */
export function readScreenVariant(): ScreenVariant {
  return screenVariantSchema.parse(JSON.parse(process.env.SCREEN_VARIANT ?? '{}'));
}

export function getOutputDirectory({ size, language, text }: ScreenVariant): string {
  return path.join(__dirname, '../../../../../screenshots', `${language}-${size}-${text}`);
}
