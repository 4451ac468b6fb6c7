import { formatPhone, LIMITS } from '@quorate/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import * as v from 'valibot';
import { failureText } from '../../api/failure-text';
import { useInvite } from '../../api/invitations';
import { useFlash } from '../../hooks/useFlash';
import { usePeopleList, type ListReading } from '../../hooks/usePeopleList';
import { useStoredInput } from '../../hooks/useStoredInput';

const TypedSchema = v.string();

export interface TextInvitations {
	readonly typed: string;
	readonly reading: ListReading;
	readonly error: string | undefined;
	/** Null unless a send is under way. */
	readonly progress: { readonly sent: number; readonly total: number } | null;
	readonly type: (text: string) => void;
	readonly send: () => Promise<void>;
}

/** Sends the good numbers in batches. Whatever has not gone out stays in the field. */
export function useTextInvitations(electionId: string): TextInvitations {
	const { t } = useTranslation();
	const flash = useFlash();
	const invite = useInvite(electionId);
	const stored = useStoredInput(`invite:${electionId}`, TypedSchema);
	const [edited, setEdited] = useState<string>();
	const typed = edited ?? stored?.restored ?? '';
	const reading = usePeopleList(typed);
	const [error, setError] = useState<string>();
	const [progress, setProgress] = useState<TextInvitations['progress']>(null);

	function setTyped(text: string): void {
		setEdited(text);
		void stored?.keep(text);
	}

	async function sendAll(phones: readonly string[], kept: readonly string[]): Promise<void> {
		let failed = 0;
		for (let sent = 0; sent < phones.length; sent += LIMITS.phonesPerInvite) {
			const end = sent + LIMITS.phonesPerInvite;
			setProgress({ sent, total: phones.length });
			const { items } = await invite.mutateAsync({
				channel: 'sms',
				phones: phones.slice(sent, end),
			});
			failed += items.filter(({ state }) => state === 'failed').length;
			setTyped([...kept, ...phones.slice(end).map(formatPhone)].join('\n'));
		}
		flash(failed > 0 ? t('invitations.failed', { count: failed }) : t('invitations.sent'));
	}

	async function send(): Promise<void> {
		Keyboard.dismiss();
		const phones = reading.people.map(({ phone }) => phone);
		const rejected = reading.problems.map(({ text }) => text);
		setError(phones.length === 0 ? t('problem.phonesFew') : undefined);
		if (phones.length === 0) return;
		await sendAll(phones, rejected).catch((failure: unknown) => setError(failureText(failure)));
		setProgress(null);
	}

	function type(text: string): void {
		setTyped(text);
		setError(undefined);
	}

	return { typed, reading, error, progress, type, send };
}
