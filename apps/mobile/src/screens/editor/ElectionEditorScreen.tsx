import type { ReactNode } from 'react';
import { useStoredInput } from '../../hooks/useStoredInput';
import type { ScreenProps } from '../../routes';
import { useServices } from '../../session/services';
import { ElectionForm } from './ElectionForm';
import { blankValues, draftValues, duplicateValues, type FormValues } from './form-values';

export function ElectionEditorScreen({ route: { params } }: ScreenProps<'Editor'>): ReactNode {
	const { connection } = useServices();
	const stored = useStoredInput<FormValues>(
		params ? `${params.mode}:${params.election.id}` : 'new',
	);

	function start(): FormValues {
		if (!params) return blankValues();
		return params.mode === 'edit'
			? draftValues(params.election, connection.now())
			: duplicateValues(params.election);
	}

	return (
		stored && (
			<ElectionForm
				key={stored.discards}
				editsDraft={params?.mode === 'edit'}
				start={start}
				stored={stored}
			/>
		)
	);
}
