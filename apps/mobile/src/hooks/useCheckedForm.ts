import { check, type Problem } from '@quorate/core';
import { useFormik, type FormikValues } from 'formik';
import { useTranslation } from 'react-i18next';
import type * as v from 'valibot';

interface TextBinding {
	readonly value: string;
	readonly error: string | undefined;
	readonly onChangeText: (text: string) => void;
}

export type CheckedForm<Values extends FormikValues> = ReturnType<typeof useFormik<Values>> & {
	/** A text field's props. Its error shows from the first try to submit. */
	readonly text: (field: keyof Values & string) => TextBinding;
};

/** A form that is judged by the same schema as its route. */
export function useCheckedForm<Values extends FormikValues>(
	schema: v.GenericSchema,
	initialValues: Values,
	onSubmit: (values: Values) => void | Promise<void>,
): CheckedForm<Values> {
	const { t } = useTranslation();
	const form = useFormik({
		initialValues,
		validate(values) {
			const checked = check(schema, values);
			return checked.ok ? {} : checked.problems;
		},
		onSubmit: (values) => onSubmit(values),
	});

	function text(field: keyof Values & string): TextBinding {
		const problem = form.errors[field] as Problem | undefined;
		return {
			value: form.values[field],
			error: problem && form.submitCount > 0 ? t(`problem.${problem}`) : undefined,
			onChangeText: (typed) => void form.setFieldValue(field, typed),
		};
	}
	return { ...form, text };
}
