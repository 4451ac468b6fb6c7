import { execSync } from 'node:child_process';

export default function buildServer() {
	// The web app is left to the journeys, which are the only tests that open it.
	execSync('npm run build --workspace @quorate/server', { stdio: 'pipe' });
}
