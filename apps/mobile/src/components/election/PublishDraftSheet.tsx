import { closingProblem, scheduleOnPublishing, type Election } from '@quorate/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { usePublishDraft } from '../../api/elections/drafts';
import { halfSavedRevision } from '../../api/elections/save-attempt';
import { useFlash } from '../../hooks/useFlash';
import { useServerTime } from '../../hooks/useServerTime';
import { useStoredInput } from '../../hooks/useStoredInput';
import { useWhen } from '../../hooks/useWhen';
import { useStack } from '../../routes';
import { Callout } from '../ui/Callout';
import { PublishSheet } from './PublishSheet';

const AnyFormSchema = v.object({});

interface Props {
	readonly draft: Election;
	readonly onDismiss: () => void;
}

/** Publishes the draft as it was when the sheet opened, and closes once the server holds anything else. */
export function PublishDraftSheet({ draft, onDismiss }: Props): ReactNode {
	const { t } = useTranslation();
	const navigation = useStack();
	const flash = useFlash();
	const [seen] = useState(draft);
	const request = usePublishDraft(seen);
	const form = `edit:${draft.id}` as const;
	const unsavedEdit = useStoredInput(form, AnyFormSchema);
	const problem = useServerTime(
		(now) => closingProblem(scheduleOnPublishing(seen, now), now) ?? false,
	);

	const isOver = draft.status !== 'draft' || draft.revision !== seen.revision;
	useWhen(isOver, () => {
		const isDraft = draft.status === 'draft';
		if (!isDraft && !request.isIdle) unsavedEdit?.forget();
		flash(t(isDraft ? 'publish.changed' : `editor.outcome.${draft.status}`));
		onDismiss();
	});

	function edit(): void {
		onDismiss();
		navigation.navigate('Editor', { form, draft });
	}

	if (seen.revision === halfSavedRevision(seen.id)) {
		return (
			<PublishSheet election={seen} listSize={0} onDismiss={onDismiss}>
				<Callout tone="error" title={t('publish.halfSavedTitle')} text={t('publish.halfSaved')} />
			</PublishSheet>
		);
	}
	return (
		<PublishSheet
			election={seen}
			request={request}
			listSize={draft.turnout.notJoined}
			onConfirm={request.mutate}
			onDismiss={onDismiss}
			{...(problem && { problem, confirmLabel: t('publish.changeTimes'), onConfirm: edit })}
		>
			{unsavedEdit?.restored && <Callout tone="warning" text={t('publish.unsavedEdit')} />}
		</PublishSheet>
	);
}
