import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ruleSentence, type Ruled } from '../../i18n/rule-text';
import { Fact } from '../ui/Fact';

interface Props {
	readonly election: Ruled;
	readonly eligible?: number;
}

/** Labelled, so that "Carried by two-thirds" is never taken for the outcome. */
export function RuleFact({ election, eligible }: Props): ReactNode {
	const { t } = useTranslation();
	const rule = ruleSentence(election, eligible).replace('. ', '.\n');
	return <Fact icon="book" text={t('rule.labelled', { rule })} />;
}
