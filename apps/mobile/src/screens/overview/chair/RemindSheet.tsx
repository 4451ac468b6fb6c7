import type { Turnout } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemind } from '../../../api/elections/chair';
import { AppText } from '../../../components/ui/AppText';
import { Callout } from '../../../components/ui/Callout';
import { useFlash } from '../../../hooks/useFlash';
import { durationText } from '../../../i18n/duration-text';
import { turnoutText } from '../../../i18n/turnout-text';
import { failedWith } from '../../../session/failure';
import { ChairSheet, type ChairSheetProps } from './ChairSheet';

export const yetToVote = ({ admitted, voted, notJoined }: Turnout): number =>
	admitted - voted + notJoined;

export function RemindSheet(props: ChairSheetProps): ReactNode {
	const { t } = useTranslation();
	const flash = useFlash();
	const { id, turnout } = props.election;
	const { error, isPending, isSuccess, mutate } = useRemind(id);
	const waitMs = failedWith(error, 'too_often') ? error.retryAfterMs : null;
	return (
		<ChairSheet
			{...props}
			until="open"
			title={t('chair.remind.title')}
			confirmLabel={t('chair.remind.confirm')}
			{...(waitMs === null
				? { request: { isPending, error }, onConfirm: () => mutate() }
				: { dismissLabel: t('common.done') })}
			isDone={isSuccess}
			onDone={() => flash(t('chair.remind.done'))}
		>
			<AppText bold>{turnoutText(turnout)}</AppText>
			{waitMs === null ? (
				<AppText>{t('chair.remind.text', { count: yetToVote(turnout) })}</AppText>
			) : (
				<Callout
					tone="error"
					title={t('chair.remind.tooSoonTitle')}
					text={t('chair.remind.tooSoon', { wait: durationText(waitMs) })}
				/>
			)}
		</ChairSheet>
	);
}
