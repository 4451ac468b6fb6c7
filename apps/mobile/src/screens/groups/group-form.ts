import * as v from 'valibot';
import { useStoredInput, type StoredInput } from '../../hooks/useStoredInput';

const GroupFormSchema = v.object({
	...v.entriesFromList(['id', 'name'], v.string()),
	...v.entriesFromList(['listedOnly', 'requireReview', 'joins', 'wasSent'], v.boolean()),
});

export type GroupForm = v.InferOutput<typeof GroupFormSchema>;

export function useStoredGroupForm(): StoredInput<GroupForm> | null {
	return useStoredInput('new-group', GroupFormSchema);
}
