export interface Size {
  width: number;
  height: number;
}

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Scales `size` down, never up, until its longest side is at most `maxDimension`. */
export function shrinkToFit({ width, height }: Size, maxDimension: number): Size {
  const scale = Math.min(1, maxDimension / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
