const MAX_NAME_LENGTH = 200;
const MAX_MESSAGE_LENGTH = 2000;

function sanitizeText(text: string, maxLength: number): string {
  return text
    .slice(0, maxLength)
    .replace(/[\0\p{Surrogate}]/gu, '')
    .trim();
}

/** Fits text from the rig into the protocol's `nameSchema`; null when nothing is left. */
export function sanitizeName(text: string): string | null {
  return sanitizeText(text, MAX_NAME_LENGTH) || null;
}

/** Fits text from the rig into the protocol's `messageSchema`. */
export function sanitizeMessage(text: string): string {
  return sanitizeText(text, MAX_MESSAGE_LENGTH);
}

/** Returns undefined for text that is not JSON, which no schema of a message accepts. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.replace(/^\uFEFF/, ''));
  } catch {
    return undefined;
  }
}
