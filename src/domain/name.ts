export const MAX_NAME_LENGTH = 40;

/** White space and the zero-width characters that pasted text can contain. */
const BLANK_TEXT = /^[\s\u200B-\u200F\u2060]*$/;

/** Counts code points, so a character outside the Basic Multilingual Plane counts once. */
function getNameLength(name: string): number {
  return Array.from(name).length;
}

/** Returns the message for an optional label that is too long after trimming, or null. */
export function getLabelError(label: string): string | null {
  const length = getNameLength(label.trim());
  return length > MAX_NAME_LENGTH
    ? `Use ${MAX_NAME_LENGTH} characters or fewer. This has ${length}.`
    : null;
}

/** Returns the message for a required name that is empty or too long after trimming, or null. */
export function getNameError(name: string): string | null {
  return BLANK_TEXT.test(name) ? 'Enter a name.' : getLabelError(name);
}
