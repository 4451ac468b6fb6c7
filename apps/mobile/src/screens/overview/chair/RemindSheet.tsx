import { TIMING, type Turnout } from '@quorate/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemind } from '../../../api/elections/chair';
import { AppText } from '../../../components/ui/AppText';
import { Callout } from '../../../components/ui/Callout';
import { useFlash } from '../../../hooks/useFlash';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { durationText } from '../../../i18n/duration-text';
import { turnoutText } from '../../../i18n/turnout-text';
import { failedWith, type ApiFailure } from '../../../session/failure';
import { useServices } from '../../../session/services';
import { ChairSheet, type ChairSheetProps } from './ChairSheet';

export const yetToVote = ({ admitted, voted, notJoined }: Turnout): number =>
	admitted - voted + notJoined;

/** The last reminder's time tells a chair whose reply was lost that theirs went out. */
function WhyNotNow({ refusal }: { readonly refusal: ApiFailure }): ReactNode {
	const { t } = useTranslation();
	const { connection } = useServices();
	const [sentAt] = useState(() => connection.now() + refusal.retryAfterMs - TIMING.reminderGapMs);
	const time = useTimeFormat().dayAndClock(sentAt);
	const wait = durationText(refusal.retryAfterMs);
	return refusal.code === 'reminded_already' ? (
		<Callout
			title={t('chair.remind.sentTitle', { time })}
			text={t('chair.remind.sent', { wait })}
		/>
	) : (
		<Callout
			tone="error"
			title={t('chair.remind.noTextsTitle')}
			text={t('chair.remind.noTexts', { wait })}
		/>
	);
}

export function RemindSheet(props: ChairSheetProps): ReactNode {
	const { t } = useTranslation();
	const flash = useFlash();
	const { id, turnout } = props.election;
	const { error, isPending, isSuccess, mutate } = useRemind(id);
	const refusal = failedWith(error, 'reminded_already', 'too_often') ? error : null;
	return (
		<ChairSheet
			{...props}
			until="open"
			title={t('chair.remind.title')}
			confirmLabel={t('chair.remind.confirm')}
			{...(refusal === null
				? { request: { isPending, error }, onConfirm: () => mutate() }
				: { dismissLabel: t('common.done') })}
			isDone={isSuccess}
			onDone={() => flash(t('chair.remind.done'))}
		>
			<AppText bold>{turnoutText(turnout)}</AppText>
			{refusal === null ? (
				<AppText>{t('chair.remind.text', { count: yetToVote(turnout) })}</AppText>
			) : (
				<WhyNotNow refusal={refusal} />
			)}
		</ChairSheet>
	);
}
