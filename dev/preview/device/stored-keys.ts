export { STORAGE_PREFIX, VAULT_KEY } from '../../../apps/web/src/device/stored-keys';

/** Where the panel's switches are kept in session storage. */
export const SWITCH_PREFIX = 'switch:';
