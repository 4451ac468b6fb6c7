import { usePreventRemove } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { useSaveElection } from '../../api/drafts';
import { useFlash } from '../../hooks/useFlash';
import type { StoredInput } from '../../hooks/useStoredInput';
import { useStack } from '../../routes';
import { failedWith } from '../../session/failure';
import { useServices } from '../../session/services';
import {
	errorsOf,
	toFields,
	toFormErrors,
	type ChangeValues,
	type FormErrors,
	type FormValues,
} from './form-values';

export interface ElectionFormState {
	readonly values: FormValues;
	readonly errors: FormErrors;
	readonly hasInput: boolean;
	/** Goes up each time errors stop a save. */
	readonly refusals: number;
	readonly isConfirming: boolean;
	readonly request: ReturnType<typeof useSaveElection>;
	readonly change: ChangeValues;
	readonly saveDraft: () => void;
	readonly askToPublish: () => void;
	readonly stopConfirming: () => void;
	readonly publish: () => void;
}

export function useElectionForm(
	start: () => FormValues,
	stored: StoredInput<FormValues>,
	editsDraft: boolean,
): ElectionFormState {
	const { t } = useTranslation();
	const { connection } = useServices();
	const navigation = useStack();
	const flash = useFlash();
	const request = useSaveElection();
	const [initialValues] = useState(() => stored.restored ?? start());
	const [refusals, setRefusals] = useState(0);
	const [isConfirming, setConfirming] = useState(false);
	const unansweredPublishes = useRef(new Set<FormValues>());

	const isSaved = useRef(false);

	// Left in mid-save, the form would come back later and overwrite the draft that it had become.
	usePreventRemove(
		request.isPending,
		({ data }) => isSaved.current && navigation.dispatch(data.action),
	);

	const { values, errors, dirty, setValues, setErrors } = useFormik({
		initialValues,
		validate: (current) => errorsOf(current, connection.now()),
		validateOnChange: refusals > 0,
		onSubmit: () => save(false),
	});

	const hasInput = dirty || stored.restored !== null;
	useEffect(
		() => (hasInput ? void stored.keep(values) : stored.forget()),
		[stored, hasInput, values],
	);

	const change = useCallback<ChangeValues>(
		(update) =>
			void setValues((current) => ({
				...current,
				...(typeof update === 'function' ? update(current) : update),
			})),
		[setValues],
	);

	function stopConfirming(): void {
		setConfirming(false);
		request.reset();
	}

	function isRefused(found: FormErrors = errorsOf(values, connection.now())): boolean {
		if (Object.keys(found).length === 0) return false;
		setErrors(found);
		setRefusals((count) => count + 1);
		stopConfirming();
		return true;
	}

	/** Without a confirmation, the overview says why the edit was refused. */
	function leave(confirmation: string | null): void {
		isSaved.current = true;
		stored.forget();
		if (confirmation) flash(confirmation);
		navigation.popTo('Tabs', { screen: 'Home', params: { tab: 'organizing' } });
		navigation.navigate('Overview', { electionId: values.id, editRefused: !confirmation });
	}

	function onFailure(error: Error, publish: boolean): void {
		if (failedWith(error, 'invalid')) isRefused(toFormErrors(values, error.fields));
		else if (failedWith(error, 'not_a_draft')) onAlreadyPublished();
		else if (publish) unansweredPublishes.current.add(values);
	}

	function onAlreadyPublished(): void {
		const sent = unansweredPublishes.current;
		// If only these very values were ever sent, it is this form's own publish that got through.
		if (sent.size === 1 && sent.has(values)) return leave(t('publish.done'));
		if (editsDraft) return leave(null);
		// What was typed since is kept, and can become an election of its own.
		sent.clear();
		change({ id: uuid() });
		setConfirming(false);
	}

	function save(publish: boolean): void {
		if (request.isPending || isRefused()) return;
		request.mutate(
			{ input: toFields(values, connection.now()), publish },
			{
				onSuccess: () => leave(t(publish ? 'publish.done' : 'editor.draftSaved')),
				onError: (error) => onFailure(error, publish),
			},
		);
	}

	return {
		values,
		errors: errors as FormErrors,
		hasInput,
		refusals,
		isConfirming,
		request,
		change,
		stopConfirming,
		saveDraft: () => save(false),
		publish: () => save(true),
		askToPublish() {
			if (request.isPending || isRefused()) return;
			request.reset();
			setConfirming(true);
		},
	};
}
