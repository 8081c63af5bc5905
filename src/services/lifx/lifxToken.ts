/** Extracts the token from pasted text, which may be quoted, wrapped over lines or a whole Authorization header. */
export function normalizeLifxToken(text: string): string {
  return text
    .replace(/["'`‘’“”\u200b]/g, '')
    .replace(/^\s*(authorization:\s*)?bearer(\s|$)/i, '')
    .replace(/\s/g, '');
}
