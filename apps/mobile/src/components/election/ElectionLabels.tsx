import type { Election, ElectionStatus, ElectionType } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLook } from '../../theme/useLook';
import { Fact } from '../ui/Fact';
import type { IconName } from '../ui/Icon';
import { Pill, type PillLook } from '../ui/Pill';

export const TYPE_ICONS: Record<ElectionType, IconName> = {
	single: 'circle-dot',
	multiple: 'list-check',
	ranked: 'list-ol',
	open: 'circle-nodes',
};

export const WITHDRAWN_LOOK: PillLook = { tone: 'muted', icon: 'rotate-left' };

const STATUS_LOOKS: Record<ElectionStatus | 'withdrawn', PillLook> = {
	draft: { tone: 'muted', icon: 'pen' },
	scheduled: { tone: 'primary', icon: 'calendar' },
	open: { tone: 'success', icon: 'lock-open' },
	closed: { tone: 'muted', icon: 'lock' },
	cancelled: { tone: 'error', icon: 'ban' },
	withdrawn: WITHDRAWN_LOOK,
};

export function ElectionLabels({
	election: { type, withdrawal },
	status,
}: {
	readonly election: Election;
	readonly status: ElectionStatus;
}): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const shown = withdrawal ? 'withdrawn' : status;
	return (
		<View style={tw`flex-row flex-wrap items-center gap-x-3 gap-y-1`}>
			<Pill {...STATUS_LOOKS[shown]} label={t(`status.${shown}`)} />
			<Fact icon={TYPE_ICONS[type]} text={t(`type.${type}`)} />
		</View>
	);
}
