import type { Election } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBallotFate } from '../../api/elections/ballots';
import { Callout } from '../../components/ui/Callout';

/** Tells a voter whose ballot was still open at the close whether their vote counted. */
export function ClosedOnBallotNotice({ election }: { readonly election: Election }): ReactNode {
	const { t } = useTranslation();
	const fate = useBallotFate(election);
	return <Callout tone="warning" icon="lock" title={t('ballot.closed')} text={t(`fate.${fate}`)} />;
}
