import { LIMITS, ProfileSchema } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCheckedForm, type CheckedForm } from '../../hooks/useCheckedForm';
import { TextField } from './TextField';

type NameForm = CheckedForm<{ displayName: string }>;

export function useNameForm(
	initialName: string,
	onSubmit: (displayName: string) => void,
): NameForm {
	return useCheckedForm(ProfileSchema, { displayName: initialName }, ({ displayName }) =>
		onSubmit(displayName),
	);
}

export function NameField({ form }: { readonly form: NameForm }): ReactNode {
	const { t } = useTranslation();
	return (
		<TextField
			label={t('profile.name')}
			hint={t('profile.nameHint')}
			{...form.text('displayName')}
			onSubmitEditing={() => form.handleSubmit()}
			limit={LIMITS.displayName.max}
			autoComplete="name"
			autoCapitalize="words"
			enterKeyHint="done"
		/>
	);
}
