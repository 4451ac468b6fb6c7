import type { Election, Result } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdmittedNames } from '../../api/elections/results';
import { NextVoteButton } from '../../components/election/NextVoteButton';
import { ActionBar } from '../../components/layout/ActionBar';
import { Button } from '../../components/ui/Button';
import { useNextVote } from '../../hooks/useNextVote';
import { useShare } from '../../hooks/useShare';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { admittedText, reportText } from '../../i18n/report-text';

interface Props {
	readonly election: Election;
	readonly result: Result | null;
}

export function ResultsBar({
	election,
	result,
	hasReport,
}: Props & { readonly hasReport?: boolean }): ReactNode {
	const { t } = useTranslation();
	const format = useTimeFormat();
	const share = useShare(() => reportText(election, result, format));
	const nextVote = useNextVote(election);
	if (!hasReport && !nextVote) return null;
	return (
		<ActionBar above={nextVote && <NextVoteButton vote={nextVote} />}>
			{hasReport && (
				<Button
					grow
					kind={election.canManage && !nextVote ? 'filled' : 'outline'}
					icon="share-nodes"
					label={t('report.share')}
					{...share}
				/>
			)}
		</ActionBar>
	);
}

export function ShareNamesButton({ election }: Pick<Props, 'election'>): ReactNode {
	const { t } = useTranslation();
	const format = useTimeFormat();
	const loadNames = useAdmittedNames(election.id);
	const share = useShare(async () => admittedText(election, await loadNames(), format));
	return <Button kind="plain" icon="users" label={t('report.shareNames')} {...share} />;
}
