import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../providers/services';
import { ElectionForm } from './ElectionForm';
import { blankValues, draftValues, duplicateValues, type FormValues } from './form-values';
import { useStoredInput } from './useStoredInput';

export function ElectionEditorScreen({ route: { params } }: ScreenProps<'Editor'>): ReactNode {
	const { t } = useTranslation();
	const { connection } = useServices();
	const stored = useStoredInput(params ? `${params.mode}:${params.election.id}` : 'new');

	function start(): FormValues {
		if (!params) return blankValues();
		return params.mode === 'edit'
			? draftValues(params.election, connection.now())
			: duplicateValues(params.election);
	}

	const title = t(params?.mode === 'edit' ? 'editor.editTitle' : 'editor.newTitle');
	return (
		stored && <ElectionForm key={stored.discards} title={title} start={start} stored={stored} />
	);
}
