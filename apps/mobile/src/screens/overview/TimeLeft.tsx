import { toMillis, type Election } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Fact } from '../../components/ui/Fact';
import { useServerTime } from '../../hooks/useServerTime';
import { durationText } from '../../i18n/duration-text';
import { useLook } from '../../theme/useLook';
import type { Ask } from './chair/sheets';

interface Props {
	readonly election: Election;
	readonly isOpen: boolean;
	readonly ask: (action: Ask) => void;
}

/** The countdown, and beside it the chair's way to change it. */
export function TimeLeft({ election, isOpen, ask }: Props): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const { canManage } = election;
	const text = useServerTime((now) => {
		const left = toMillis(isOpen ? election.closesAt : election.opensAt) - now;
		if (isOpen && left <= 0) return t('overview.dueToClose');
		return t(isOpen ? 'overview.closesIn' : 'overview.opensIn', { duration: durationText(left) });
	});
	const change = isOpen ? 'addTime' : 'changeTimes';
	return (
		<View style={tw`flex-row flex-wrap items-center gap-2`}>
			<View style={tw`min-w-32 flex-1`}>
				<Fact bold icon="clock" color="primary" text={text} />
			</View>
			{canManage && <Button label={t(`chair.${change}.action`)} onPress={() => ask(change)} />}
		</View>
	);
}
