import { toMillis, type Election } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact } from '../../components/ui/Fact';
import { useServerTime } from '../../hooks/useServerTime';
import { durationText } from '../../i18n/duration-text';

export function TimeLeft({
	election,
	isOpen,
}: {
	readonly election: Election;
	readonly isOpen: boolean;
}): ReactNode {
	const { t } = useTranslation();
	const duration = useServerTime((now) =>
		durationText(toMillis(isOpen ? election.closesAt : election.opensAt) - now),
	);
	return (
		<Fact
			bold
			icon="clock"
			color="primary"
			text={t(isOpen ? 'overview.closesIn' : 'overview.opensIn', { duration })}
		/>
	);
}
