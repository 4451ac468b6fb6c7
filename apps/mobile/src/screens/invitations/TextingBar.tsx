import type { InvitationTotals, TextingReport } from '@quorate/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTextAll } from '../../api/rolls/invitations';
import { ActionBar } from '../../components/layout/ActionBar';
import { ConfirmSheet } from '../../components/layout/ConfirmSheet';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { FailureCallout } from '../../components/ui/Callout';
import { Fact } from '../../components/ui/Fact';
import { Progress } from '../../components/ui/Progress';
import { useFlash } from '../../hooks/useFlash';
import type { RollKey } from '../../session/paths';

interface Props {
	readonly roll: RollKey;
	readonly totals: InvitationTotals;
}

/** How the texts stand, and the way to send those that failed or were never sent. */
export function TextingBar({ roll, totals: { listed, failed, sending, sent } }: Props): ReactNode {
	const { t } = useTranslation();
	const flash = useFlash();
	const textAll = useTextAll(roll);
	const [isAsking, setAsking] = useState(false);
	if (listed + failed + sending === 0) return null;

	function report({ notTexted }: TextingReport): void {
		setAsking(false);
		if (notTexted > 0) flash(t('invitations.report.notTexted', { count: notTexted }));
	}
	const textListed = t('invitations.textListed', { count: listed });
	return (
		<ActionBar
			above={
				<>
					{sending > 0 && (
						<Progress
							label={t('invitations.underWay', { sent: sent - sending, count: sending })}
							percent={100 - (100 * sending) / sent}
						/>
					)}
					{failed > 0 && (
						<Fact
							icon="circle-exclamation"
							color="error"
							text={t('invitations.failed', { count: failed })}
						/>
					)}
					{!isAsking && <FailureCallout error={textAll.error} />}
				</>
			}
		>
			{failed > 0 && (
				<Button
					grow
					kind={listed > 0 ? 'outline' : 'filled'}
					label={t('invitations.retryAll')}
					busy={textAll.isPending && !isAsking}
					onPress={() => textAll.mutate('failed', { onSuccess: report })}
				/>
			)}
			{listed > 0 && (
				<Button grow kind="filled" label={textListed} onPress={() => setAsking(true)} />
			)}
			{isAsking && (
				<ConfirmSheet
					title={t('invitations.textListedTitle', { count: listed })}
					confirmLabel={t('invitations.send')}
					request={textAll}
					onConfirm={() => textAll.mutate('listed', { onSuccess: report })}
					onDismiss={() => setAsking(false)}
				>
					<AppText>{t('invitations.textListedNote')}</AppText>
				</ConfirmSheet>
			)}
		</ActionBar>
	);
}
