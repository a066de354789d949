/**
 * Tells a repeat of a request from another use of its id. It is the same for the same kind and parsed fields,
 * in any order, and whether a blank one is sent or left out.
 */
export function requestFingerprint(kind: string, fields: object): string {
  const given = Object.entries(fields)
    .filter(([, value]) => value !== undefined && value !== null)
    .sort(([first], [second]) => (first < second ? -1 : 1));
  return JSON.stringify([kind, given]);
}
