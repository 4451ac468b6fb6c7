import { countryOfPhone, readPeopleList, type Election, type ListedPerson } from '@quorate/core';
import { useFormik } from 'formik';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import type { Publishing } from '../../api/elections/drafts';
import { usePeopleList, type ListReading } from '../../hooks/usePeopleList';
import type { StoredInput } from '../../hooks/useStoredInput';
import { failedWith } from '../../session/failure';
import { useServices, useSignedIn } from '../../session/services';
import { useSending, type Sending, type SendOptions } from './useSending';
import {
	errorsOf,
	hasOwnList,
	isSameElection,
	listInForce,
	toFormErrors,
} from './values/form-fields';
import type { ChangeValues, FormErrors, FormValues } from './values/form-values';

export interface ElectionFormState {
	readonly values: FormValues;
	readonly errors: FormErrors;
	readonly hasInput: boolean;
	readonly wasRestored: boolean;
	/** Goes up each time errors stop a save. */
	readonly refusals: number;
	readonly isConfirming: boolean;
	readonly sending: Sending;
	readonly reading: ListReading;
	readonly change: ChangeValues;
	readonly saveDraft: () => void;
	readonly saveOver: (draft: Election) => void;
	readonly saveSeparately: () => void;
	readonly askToPublish: () => void;
	readonly stopConfirming: () => void;
	readonly publish: (publishing: Publishing) => void;
}

function withChanges(values: FormValues, changes: Partial<FormValues>): FormValues {
	const isAsSent = values.attempt && isSameElection(values, { ...values, ...changes });
	return { ...values, attempt: isAsSent ? values.attempt : null, ...changes };
}

export function useElectionForm(
	start: () => FormValues,
	stored: StoredInput<FormValues>,
): ElectionFormState {
	const { t } = useTranslation();
	const { connection } = useServices();
	const country = countryOfPhone(useSignedIn().user.phone);
	const [initialValues] = useState(() => stored.restored ?? start());
	const [wasRestored] = useState(stored.restored !== null);
	// An edit opens on its error, such as a closing time that has come too near.
	const [initialErrors] = useState(() =>
		initialValues.replaces.length > 0 ? errorsOf(initialValues, connection.now()) : {},
	);
	const [refusals, setRefusals] = useState(Object.keys(initialErrors).length);
	const [isConfirming, setConfirming] = useState(false);

	const { values, errors, dirty, setValues, setErrors } = useFormik({
		initialValues,
		initialErrors,
		validate: (current) => errorsOf(current, connection.now()),
		validateOnChange: refusals > 0,
		onSubmit: (current) => save(current),
	});
	const change = useCallback<ChangeValues>(
		(update) =>
			void setValues((current) =>
				withChanges(current, typeof update === 'function' ? update(current) : update),
			),
		[setValues],
	);
	const hasInput = dirty || wasRestored;
	const sending = useSending(values, hasInput, change, stored);
	const reading = usePeopleList(listInForce(values));

	// A tap can come before the reading has caught up with a paste.
	const people = (): readonly ListedPerson[] =>
		(reading.isCurrent ? reading : readPeopleList(listInForce(values), country)).people;

	function errorsOnPublishing(): FormErrors {
		const listsNobody = hasOwnList(values) && values.alreadyListed + people().length === 0;
		return {
			...errorsOf(values, connection.now()),
			...(listsNobody && { list: t('editor.voters.nobody') }),
		};
	}

	function isRefused(found: FormErrors = errorsOf(values, connection.now())): boolean {
		if (Object.keys(found).length === 0) return false;
		setErrors(found);
		setRefusals((count) => count + 1);
		setConfirming(false);
		sending.clearError();
		return true;
	}

	function save(form: FormValues, options: SendOptions = {}): void {
		if (sending.isPending || isRefused()) return;
		sending.send(form, people(), options).then(
			() => setConfirming(false),
			(error) => failedWith(error, 'invalid') && isRefused(toFormErrors(form, error.fields)),
		);
	}

	return {
		values,
		errors: errors as FormErrors,
		hasInput,
		wasRestored,
		refusals,
		isConfirming,
		sending,
		reading,
		change,
		saveDraft: () => save(values),
		saveOver: (draft) => save(values, { overwrites: draft }),
		saveSeparately: () => save({ ...values, id: uuid(), replaces: [], attempt: null }),
		publish: (publishing) => save(values, { publishing }),
		stopConfirming: () => setConfirming(false),
		askToPublish() {
			if (sending.isPending || isRefused(errorsOnPublishing())) return;
			sending.clearError();
			setConfirming(true);
		},
	};
}
