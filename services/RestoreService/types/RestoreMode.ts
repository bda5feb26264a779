export type RestoreMode = 'merge' | 'replace';
