const EXPORT_MARK_PATTERN = /^Foredawn [0-9a-f]{8} [0-9a-f]{8}/;

/** Returns the 32-bit FNV-1a hash in hexadecimal. Whole ids would exceed the 32 characters of a group name. */
function hashId(id: string): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < id.length; index += 1)
    hash = Math.imul(hash ^ id.charCodeAt(index), 0x01000193);
  return (hash >>> 0).toString(16).padStart(8, '0');
}

/** Returns the prefix that all export marks of one installation share. */
export function createInstallationMark(installationId: string): string {
  return `Foredawn ${hashId(installationId)}`;
}

/** Returns the text that starts the schedule descriptions and group names of one exported schedule. */
export function createExportMark(installationId: string, scheduleId: string): string {
  return `${createInstallationMark(installationId)} ${hashId(scheduleId)}`;
}

/** Returns true if `text` starts with an export mark of any installation. */
export function hasExportMark(text: string): boolean {
  return EXPORT_MARK_PATTERN.test(text);
}
