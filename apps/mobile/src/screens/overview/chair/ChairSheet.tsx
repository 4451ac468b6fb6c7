import type { Election, ElectionStatus } from '@quorate/core';
import { useEffect, useEffectEvent, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/layout/ConfirmSheet';
import { Callout } from '../../../components/ui/Callout';
import { useStanding } from '../../../hooks/useStanding';
import { leavesDoubt } from '../../../session/failure';

export interface ChairSheetProps {
	readonly election: Election;
	readonly onDismiss: () => void;
}

interface Props extends ChairSheetProps, Omit<ComponentProps<typeof ConfirmSheet>, 'failure'> {
	/** The last state in which the action is possible. */
	readonly until: Extract<ElectionStatus, 'scheduled' | 'open'>;
	/** Whether the election shows what was asked for. */
	readonly isDone: boolean;
	readonly onDone?: () => void;
}

/**
 * Confirms one of the chair's actions. It follows the election rather than the request, so that a
 * lost reply, or another phone acting first, ends it as a reply would.
 */
export function ChairSheet({ election, until, isDone, onDone, ...sheet }: Props): ReactNode {
	const { t } = useTranslation();
	const { status } = useStanding(election);
	const { request, confirmLabel, onDismiss } = sheet;
	const finish = useEffectEvent(() => {
		onDismiss();
		onDone?.();
	});
	useEffect(() => {
		if (isDone) finish();
	}, [isDone]);

	if (!isDone && status !== 'draft' && status !== 'scheduled' && status !== until) {
		return (
			<ConfirmSheet
				title={t('chair.tooLateTitle')}
				confirmLabel={confirmLabel}
				dismissLabel={t('common.done')}
				onDismiss={onDismiss}
			>
				<Callout
					tone="error"
					title={t(`chair.tooLate.${election.withdrawal ? 'withdrawn' : status}`)}
				/>
			</ConfirmSheet>
		);
	}
	const unconfirmed = leavesDoubt(request?.error) && (
		<Callout tone="error" title={t('chair.unconfirmedTitle')} text={t('chair.unconfirmed')} />
	);
	return <ConfirmSheet {...sheet} failure={unconfirmed} />;
}
