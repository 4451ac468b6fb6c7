import type { Alert } from '@quorate/core';
import { t } from 'i18next';

export function alertText({ kind, electionId }: Alert): string {
	return t(kind === 'invite' && !electionId ? 'alerts.groupInvite' : `alerts.kind.${kind}`);
}
