import type { Election, Result } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdmittedNames } from '../../api/results';
import { ActionBar } from '../../components/layout/ActionBar';
import { Button } from '../../components/ui/Button';
import { useShare } from '../../hooks/useShare';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { admittedText, reportText } from '../../i18n/report-text';

interface Props {
	readonly election: Election;
	readonly result: Result | null;
}

export function ShareReportBar({ election, result }: Props): ReactNode {
	const { t } = useTranslation();
	const format = useTimeFormat();
	const share = useShare(() => reportText(election, result, format));
	return (
		<ActionBar>
			<Button
				grow
				kind={election.canManage ? 'filled' : 'outline'}
				icon="share-nodes"
				label={t('report.share')}
				{...share}
			/>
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
