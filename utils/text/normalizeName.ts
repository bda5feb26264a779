/** Returns the key by which two names count as equal. */
export function normalizeName(name: string): string {
  return name.normalize('NFKC').trim().toLowerCase();
}
