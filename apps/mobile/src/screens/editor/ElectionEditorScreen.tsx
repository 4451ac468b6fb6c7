import type { ReactNode } from 'react';
import { useStoredInput } from '../../hooks/useStoredInput';
import type { ScreenProps } from '../../routes';
import { useServices } from '../../session/services';
import { ElectionForm } from './ElectionForm';
import { copiedValues, draftValues, FormValuesSchema } from './form-values';

export function ElectionEditorScreen({ route }: ScreenProps<'Editor'>): ReactNode {
	const { connection } = useServices();
	const { form, draft, start = {} } = route.params ?? { form: 'new' };
	const stored = useStoredInput(form, FormValuesSchema);
	return (
		stored && (
			<ElectionForm
				key={stored.discards}
				editsDraft={form.startsWith('edit:')}
				start={() => (draft ? draftValues(draft, connection.now()) : copiedValues(start))}
				stored={stored}
			/>
		)
	);
}
