import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStack, type OfRoll } from '../../routes';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';

/** Tells an organizer how many people wait to be admitted, and leads to them. */
export function WaitingCallout({
	of,
	count,
}: {
	readonly of: OfRoll;
	readonly count: number;
}): ReactNode {
	const { t } = useTranslation();
	const navigation = useStack();
	return (
		<Callout tone="warning" icon="hourglass-half" title={t('summary.waiting', { count })}>
			<Button label={t('summary.review')} onPress={() => navigation.navigate('Participants', of)} />
		</Callout>
	);
}
