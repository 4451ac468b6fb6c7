/** Where the app keeps things in a browser's storage. */
export const VAULT_KEY = 'vault';
export const STORAGE_PREFIX = 'storage:';
export const PLACE_KEY = 'place';
