import {
	restartedSchedule,
	toMillis,
	type Election,
	type IsoTime,
	type Schedule,
} from '@quorate/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as v from 'valibot';
import { usePublishDraft } from '../../api/drafts';
import { PublishSheet } from '../../components/election/PublishSheet';
import { Caption } from '../../components/ui/AppText';
import { Callout } from '../../components/ui/Callout';
import { ChoiceCard } from '../../components/ui/ChoiceCard';
import { useFlash } from '../../hooks/useFlash';
import { useServerTime } from '../../hooks/useServerTime';
import { useStoredInput } from '../../hooks/useStoredInput';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { durationText } from '../../i18n/duration-text';
import { useServices } from '../../session/services';
import { useLook } from '../../theme/useLook';

const AnyForm = v.object({});

export function PublishDraftSheet({
	draft,
	onDismiss,
}: {
	readonly draft: Election;
	readonly onDismiss: () => void;
}): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const { connection } = useServices();
	const { dayAndClock } = useTimeFormat();
	const flash = useFlash();
	const request = usePublishDraft(draft.id);
	const unsavedEdit = useStoredInput(`edit:${draft.id}`, AnyForm)?.restored;
	const [choice, setChoice] = useState('restart');
	const isStale = useServerTime((now) => restartedSchedule(draft, now) !== null);
	const canKeepClosing = useServerTime((now) => toMillis(draft.closesAt) > now);
	const keepsClosing = canKeepClosing && choice === 'keep';
	const newSchedule = (now: number): Schedule<IsoTime> | null =>
		keepsClosing ? null : restartedSchedule(draft, now);
	const length = durationText(toMillis(draft.closesAt) - toMillis(draft.opensAt));

	function onSuccess(): void {
		flash(t('publish.done'));
		onDismiss();
	}

	return (
		<PublishSheet
			election={draft}
			scheduleAt={(now) => newSchedule(now) ?? draft}
			request={request}
			onConfirm={() => request.mutate(newSchedule(connection.now()), { onSuccess })}
			onDismiss={onDismiss}
		>
			{unsavedEdit && <Callout tone="warning" text={t('publish.unsavedEdit')} />}
			{isStale && (
				<View role="radiogroup" aria-label={t('publish.stale')} style={tw`gap-2`}>
					<Caption>{t('publish.stale')}</Caption>
					<ChoiceCard
						id="restart"
						role="radio"
						label={t('publish.restart', { length })}
						checked={!keepsClosing}
						onChoose={setChoice}
					/>
					{canKeepClosing && (
						<ChoiceCard
							id="keep"
							role="radio"
							label={t('publish.keepClosing', { time: dayAndClock(draft.closesAt) })}
							checked={keepsClosing}
							onChoose={setChoice}
						/>
					)}
				</View>
			)}
		</PublishSheet>
	);
}
