import type { Election, ElectionStatus } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBallotFate } from '../../api/elections/ballots';
import { OwnAdmission } from '../../components/roll/OwnAdmission';
import { Callout } from '../../components/ui/Callout';

/** What the election means for the person looking at it, where the footer does not say it. */
export function OwnStatus({
	election,
	status,
}: {
	readonly election: Election;
	readonly status: ElectionStatus;
}): ReactNode {
	const { t } = useTranslation();
	const fate = useBallotFate(election);
	if (status === 'draft') {
		const text = t(election.group ? 'overview.groupDraftText' : 'overview.draftText');
		return <Callout icon="eye-slash" text={text} />;
	}
	if (status === 'cancelled') {
		return <Callout tone="muted" icon="ban" text={t('overview.cancelledText')} />;
	}
	const { me } = election;
	if (!me) return null;
	if (fate === 'unconfirmed') {
		return (
			<Callout tone="warning" title={t('ballot.unconfirmedTitle')} text={t('fate.unconfirmed')} />
		);
	}
	// Someone who voted, deleted their account and came back.
	if (me.hasVoted && me.state === 'awaiting_review' && status === 'open') {
		return <OwnAdmission state={me.state} text={t('overview.returnedText')} />;
	}
	if (me.hasVoted) {
		return (
			<Callout
				tone={fate === 'cast' ? 'success' : 'primary'}
				title={t('summary.voted')}
				text={t(`fate.${fate}`)}
			/>
		);
	}

	switch (me.state) {
		case 'rejected':
			return <OwnAdmission state={me.state} text={t('overview.rejectedText')} />;
		case 'awaiting_review':
			return status === 'closed' ? (
				<Callout
					tone="muted"
					title={t('summary.notAdmitted')}
					text={t('overview.neverAdmittedText')}
				/>
			) : (
				<OwnAdmission
					state={me.state}
					text={t(election.requireReview ? 'overview.waitingText' : 'overview.unlistedText')}
				/>
			);
		case 'admitted':
			if (status === 'closed') return <Callout tone="muted" text={t('overview.missedText')} />;
			return (
				<Callout
					icon="user-check"
					text={t(status === 'open' ? 'overview.toVoteText' : 'overview.joinedText')}
				/>
			);
	}
}
