import { t } from 'i18next';
import { durationText } from '../i18n/duration-text';
import { ApiFailure } from '../session/failure';

/** Why something failed, and what to do about it. */
export function failureText(error: unknown): string {
	if (!(error instanceof ApiFailure)) return t('failure.unexpected');
	const [fieldMessage] = Object.values(error.fields);
	if (fieldMessage) return fieldMessage;
	if (error.code === 'unreachable') return t('failure.unreachable');
	const reason = t(`refusal.${error.code}.message`);
	return error.retryAfterMs > 0
		? t('failure.wait', { reason, wait: durationText(error.retryAfterMs) })
		: reason;
}
