/** Where the browser's stand-ins keep things in session storage. */
export const VAULT_KEY = 'vault';
export const STORAGE_PREFIX = 'storage:';
export const SWITCH_PREFIX = 'switch:';
