import { parse, populate } from 'dotenv';
import { existsSync, readFileSync } from 'node:fs';

/**
 * Adds the file's settings to those that `env` has already. Node 20's own reader loses the setting
 * after a byte-order mark or a line of spaces.
 */
export function loadEnvFile(path: string = '.env', env: NodeJS.ProcessEnv = process.env): void {
	if (existsSync(path)) populate(env, parse(readFileSync(path)));
}
