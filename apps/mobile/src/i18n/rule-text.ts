import { ballotsNeeded, shareNeeded, type Election, type Quorum } from '@quorate/core';
import { t } from 'i18next';

/** What an unsaved form can supply as well as an election. */
export type Ruled = Pick<Election, 'type' | 'isMotion' | 'rules'>;

function winningSentence({ type, isMotion, rules }: Ruled): string {
	if (type === 'ranked' || type === 'open') return t(`rule.${type}`);
	const count = rules.seats;
	const needed = shareNeeded(rules.needed, isMotion);
	if (needed === 'most') return t('rule.most', { count });

	// One ballot of multiple choice holds several votes, and never an abstention.
	const base = type === 'multiple' && rules.of !== 'eligible' ? 'voters' : rules.of;
	const share = t(`rule.of.${base}`, { share: t(`rule.share.${needed}`) });
	return isMotion ? t('rule.motion', { share }) : t('rule.withShare', { count, share });
}

function quorumSentence(quorum: Quorum, eligible: number): string {
	const needed = ballotsNeeded(quorum, eligible);
	if (needed && needed <= eligible) return t('rule.quorum.outOf', { needed, eligible });
	if ('ballots' in quorum) return t('rule.quorum.ballots', { count: quorum.ballots });
	return 'percent' in quorum ? t('rule.quorum.percent', quorum) : t('rule.quorum.majority');
}

/** Such as "Carried by two-thirds of the votes. Quorum: 30 of 120." */
export function ruleSentence(election: Ruled, eligible: number = 0): string {
	const { quorum } = election.rules;
	const winning = winningSentence(election);
	return quorum ? `${winning} ${quorumSentence(quorum, eligible)}` : winning;
}
