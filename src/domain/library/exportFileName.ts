/**
 * Returns a JSON file name for `title` that every file system accepts. The prefix rules out an
 * empty name, a leading dot and the names that Windows reserves.
 */
export function getExportFileName(title: string): string {
  const safeTitle = Array.from(title, (character) => (isSafe(character) ? character : ' '));
  const words = ['Roundhouse', ...safeTitle.join('').split(/\s+/)];
  return `${words.filter(Boolean).join('-')}.json`;
}

/** Of ASCII, allows only what needs no escaping in a path or a URI. Rejects lone surrogates. */
function isSafe(character: string): boolean {
  return /[\w()\u00a0-\ud7ff\ue000-\ufffd]/.test(character) || character.length > 1;
}
