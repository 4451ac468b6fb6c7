import { check, LIMITS, ProfileSchema } from '@quorate/core';
import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from './TextField';

type NameForm = ReturnType<typeof useFormik<{ displayName: string }>>;

export function useNameForm(
	initialName: string,
	onSubmit: (displayName: string) => void,
): NameForm {
	const { t } = useTranslation();
	return useFormik({
		initialValues: { displayName: initialName },
		validate(values) {
			const checked = check(ProfileSchema, values);
			return checked.ok
				? {}
				: { displayName: t(`problem.${checked.problems.displayName ?? 'invalid'}`) };
		},
		onSubmit: ({ displayName }) => onSubmit(displayName),
	});
}

export function NameField({ form }: { readonly form: NameForm }): ReactNode {
	const { t } = useTranslation();
	return (
		<TextField
			label={t('profile.name')}
			hint={t('profile.nameHint')}
			value={form.values.displayName}
			onChangeText={form.handleChange('displayName')}
			onSubmitEditing={() => form.handleSubmit()}
			error={form.submitCount > 0 ? form.errors.displayName : undefined}
			limit={LIMITS.displayName.max}
			autoComplete="name"
			autoCapitalize="words"
			enterKeyHint="done"
		/>
	);
}
