import emojiGroups from 'unicode-emoji-json/data-by-group.json';
import { splitIntoChunks } from '../../../utils/arrays';
import { applySkinTone } from '../emoji-text';

/** Phones that get no more system updates draw newer emoji as empty boxes. */
const MAX_EMOJI_VERSION = 14;

/** Returns the emoji of one Unicode group, in columns of `rowCount`. */
export function listEmojiColumns(group: string, skinTone: string, rowCount: number): string[][] {
  const emojis = (emojiGroups.find(({ slug }) => slug === group)?.emojis ?? [])
    .filter((entry) => Number(entry.emoji_version) <= MAX_EMOJI_VERSION)
    .map(({ emoji }) => applySkinTone(emoji, skinTone));
  return splitIntoChunks(emojis, rowCount);
}
