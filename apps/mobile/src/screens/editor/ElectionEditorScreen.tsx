import type { ReactNode } from 'react';
import { useStoredInput } from '../../hooks/useStoredInput';
import type { ScreenProps } from '../../routes';
import { ElectionForm } from './ElectionForm';
import { FormValuesSchema } from './values/form-values';
import { draftValues, newValues } from './values/starting-values';

export function ElectionEditorScreen({ route, navigation }: ScreenProps<'Editor'>): ReactNode {
	const { form, draft, start } = route.params ?? { form: 'new', start: {} };
	const stored = useStoredInput(form, FormValuesSchema);

	function discard(): void {
		stored?.discard();
		// Opened by its name alone, the form has nothing to start again from.
		if (!draft && !start) navigation.goBack();
	}

	return (
		stored && (
			<ElectionForm
				key={stored.discards}
				editsDraft={form.startsWith('edit:')}
				start={() => (draft ? draftValues(draft) : newValues(start))}
				stored={stored}
				onDiscard={discard}
			/>
		)
	);
}
