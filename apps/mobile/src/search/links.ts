import { find } from 'linkifyjs';

/** Other schemes could open a local file or start an action in another app. */
const SAFE_SCHEME = /^(https?|mailto):/i;

/** Every address contains this. Most messages do not, and so skip linkify's parser. */
const ADDRESS_PUNCTUATION = /[.:]\S/;

export interface Link {
  /** The link as it was typed. */
  value: string;
  href: string;
  start: number;
  end: number;
}

/** Returns the web and e-mail addresses in `text`, in order. */
export function findLinks(text: string): Link[] {
  if (!ADDRESS_PUNCTUATION.test(text)) return [];
  return find(text, { defaultProtocol: 'https' })
    .filter(({ href }) => SAFE_SCHEME.test(href))
    .map(({ value, href, start, end }) => ({ value, href, start, end }));
}
