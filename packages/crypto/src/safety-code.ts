import { concatBytes } from '@noble/hashes/utils.js';
import { sha256 } from 'js-sha256';
import { decodeBase64, decodeBigEndian, encodeUtf8, encodeUuid } from './bytes';
import { type Participant, sortParticipants } from './identity';

const GROUPS_PER_PARTICIPANT = 6;
const BYTES_PER_GROUP = 5;
const DIGITS_PER_GROUP = 5;

function computeGroups({ accountId, key }: Participant): string[] {
  const input = concatBytes(
    encodeUtf8('twonook/safety/v1'),
    encodeUuid(accountId),
    decodeBase64(key.publicKey),
    decodeBase64(key.signingPublicKey),
  );
  const digest = Uint8Array.from(sha256.array(input));
  return Array.from({ length: GROUPS_PER_PARTICIPANT }, (_, index) => {
    const bytes = digest.subarray(index * BYTES_PER_GROUP, (index + 1) * BYTES_PER_GROUP);
    return String(decodeBigEndian(bytes) % 10 ** DIGITS_PER_GROUP).padStart(DIGITS_PER_GROUP, '0');
  });
}

/** Returns 12 groups of 5 digits, the same for either order of the arguments. */
export function computeSafetyCode(first: Participant, second: Participant): string[] {
  return sortParticipants(first, second).flatMap(computeGroups);
}
