import { createHash, randomBytes, randomInt } from 'node:crypto';

const TOKEN_BYTE_COUNT = 32;

/** Crockford's base 32, which has no I, L, O or U. */
const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_GROUP_LENGTH = 4;

export function generateToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

function generateCodeGroup(): string {
  return Array.from({ length: CODE_GROUP_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');
}

/** Generates a code that people type, for example `7K2M-Q9XD` for a `groupCount` of 2. */
export function generateCode(groupCount: number): string {
  return Array.from({ length: groupCount }, generateCodeGroup).join('-');
}

/** Hashes `code`, ignoring case, separators and the confusion of O with 0 and of I or L with 1. */
export function hashCode(code: string): Buffer {
  return hashToken(
    code
      .toUpperCase()
      .replaceAll(/[^0-9A-Z]/g, '')
      .replaceAll('O', '0')
      .replaceAll(/[IL]/g, '1'),
  );
}
