import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/ui/Callout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { AddOutcome } from './useAddingPeople';

/** What became of each line of a list that was just added. */
export function AddedCallout({ outcome }: { readonly outcome: AddOutcome }): ReactNode {
	const { t } = useTranslation();
	const { added, texting, alreadyListed, alreadyJoined, withTexts, skipped, refused } = outcome;
	const notTexted = withTexts ? outcome.notTexted : 0;
	const counts = {
		texting,
		alreadyListed,
		alreadyJoined,
		notTexted,
		skipped,
		refused: refused.length,
	};
	const text = [
		...(texting === 0 ? [t('invitations.report.noTexts')] : []),
		...(Object.keys(counts) as (keyof typeof counts)[])
			.filter((key) => counts[key] > 0)
			.map((key) => t(`invitations.report.${key}`, { count: counts[key] })),
		...new Set(refused.map(({ reason }) => reason)),
	].join('\n');
	const title =
		added > 0 ? t('invitations.report.added', { count: added }) : t('invitations.report.nobodyNew');
	useAnnouncement(`${title}. ${text}`);
	const goodTone = added + texting > 0 ? 'success' : 'primary';
	return (
		<Callout
			tone={notTexted + skipped + refused.length > 0 ? 'warning' : goodTone}
			title={title}
			text={text}
		/>
	);
}
