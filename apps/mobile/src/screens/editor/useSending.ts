import type { Election, ListedPerson } from '@quorate/core';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { PeopleRefused } from '../../api/elections/draft-list';
import { useElectionAfter, useSaveElection, type Publishing } from '../../api/elections/drafts';
import { halfSavedRevision, type Attempt } from '../../api/elections/save-attempt';
import { useFlash } from '../../hooks/useFlash';
import type { StoredInput } from '../../hooks/useStoredInput';
import { useWhen } from '../../hooks/useWhen';
import { useStack } from '../../routes';
import { useServices } from '../../session/services';
import { isSameElection, toFields } from './values/form-fields';
import type { ChangeValues, FormValues } from './values/form-values';
import { editing } from './values/starting-values';

export interface SendOptions {
	/** Left out to save a draft. */
	readonly publishing?: Publishing;
	readonly overwrites?: Election;
}

export interface Sending {
	readonly isPending: boolean;
	readonly error: unknown;
	/** What the server holds in place of this form, which only the organizer may choose to overwrite. */
	readonly conflict: Election | null;
	/** How far the last try is known to have got. */
	readonly progress: 'unconfirmed' | 'unsaved' | 'onlySaved' | null;
	/** Set while a long list is on its way. */
	readonly listPercent: number | null;
	readonly clearError: () => void;
	/** Rejects as the request does. */
	readonly send: (
		form: FormValues,
		people: readonly ListedPerson[],
		options: SendOptions,
	) => Promise<void>;
	/** Forgets the form, and shows the election. */
	readonly leaveFor: (election: Election) => void;
}

function hasSucceeded({ revision, publishes }: Attempt, election: Election): boolean {
	return election.revision === revision && !(publishes && election.status === 'draft');
}

/** Keeps a form on the phone until the server names its revision, and then leaves it. */
export function useSending(
	values: FormValues,
	hasInput: boolean,
	change: ChangeValues,
	stored: StoredInput<FormValues>,
): Sending {
	const { t } = useTranslation();
	const { connection } = useServices();
	const navigation = useStack();
	const flash = useFlash();
	const request = useSaveElection();
	const [isPending, setPending] = useState(false);
	const [conflict, setConflict] = useState<Election | null>(null);
	const [listPercent, setListPercent] = useState<number | null>(null);
	// The organizer has been told of these, so the next try goes on without them.
	const refusedPhones = useRef(new Set<string>());
	const latest = useRef(values);
	const isLeaving = useRef(false);

	useEffect(() => {
		latest.current = values;
		if (hasInput && !isLeaving.current) void stored.keep(values);
		else stored.forget();
	}, [stored, hasInput, values]);

	// Back waits, so that the organizer learns how it went.
	usePreventRemove(isPending, ({ data }) => isLeaving.current && navigation.dispatch(data.action));

	function leaveFor(election: Election): void {
		isLeaving.current = true;
		stored.forget();
		if (election.group) {
			navigation.popTo('Tabs');
			navigation.navigate('Group', { groupId: election.group.id });
			// The agenda shows it, and the next item starts there.
			if (election.status === 'draft') return;
		} else {
			navigation.popTo('Tabs', { screen: 'Home', params: { tab: 'organizing' } });
		}
		navigation.navigate('Overview', { electionId: election.id });
	}

	function finish(election: Election): void {
		if (isLeaving.current) return;
		flash(t(`editor.outcome.${election.status}`));
		leaveFor(election);
	}

	function goOnEditing(draft: Election): void {
		stored.forget();
		navigation.setParams({ form: `edit:${draft.id}`, draft });
		change(editing(draft));
		flash(t('editor.savedBeforeChanges'));
	}

	const unanswered = isPending ? null : values.attempt;
	const found = useElectionAfter(values.id, unanswered);
	const arrived = unanswered && found && hasSucceeded(unanswered, found) ? found : null;
	useWhen(arrived, finish);

	async function send(
		form: FormValues,
		people: readonly ListedPerson[],
		{ publishing, overwrites }: SendOptions,
	): Promise<void> {
		const attempt = { revision: form.attempt?.revision ?? uuid(), publishes: Boolean(publishing) };
		// An edit goes on to replace its own tries. A new form may have become the next election.
		const isEdit = form.replaces.length > 0;
		const tries = [attempt.revision, ...(people.length > 0 ? [halfSavedRevision(form.id)] : [])];
		const replaces = isEdit ? [...new Set([...form.replaces, ...tries])] : [];
		const sent = { ...form, attempt, replaces };
		setPending(true);
		setConflict(null);
		change(sent);
		try {
			await stored.keep(sent);
			const election = await request.mutateAsync({
				revision: attempt.revision,
				publishing,
				fields: toFields(sent, connection.now()),
				replaces: overwrites ? [overwrites.revision] : replaces,
				list: {
					people: people.filter(({ phone }) => !refusedPhones.current.has(phone)),
					isWhole: !isEdit,
					onProgress: setListPercent,
				},
			});
			change({ attempt: null });
			if (!hasSucceeded(attempt, election)) setConflict(election);
			else if (isSameElection(latest.current, sent)) finish(election);
			else goOnEditing(election);
		} catch (error) {
			const refused = error instanceof PeopleRefused ? error.people : [];
			for (const { phone } of refused) refusedPhones.current.add(phone);
			throw error;
		} finally {
			setListPercent(null);
			setPending(false);
		}
	}

	function progress(): Sending['progress'] {
		if (!unanswered || arrived) return null;
		if (found === undefined) return 'unconfirmed';
		return found?.revision === unanswered.revision ? 'onlySaved' : 'unsaved';
	}

	return {
		isPending,
		conflict,
		listPercent,
		send,
		leaveFor,
		error: request.error,
		clearError: request.reset,
		progress: progress(),
	};
}
