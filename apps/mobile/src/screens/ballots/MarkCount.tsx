import type { ElectionType } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '../../components/ui/AppText';
import { Callout } from '../../components/ui/Callout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Marks } from './useMarks';

/** For ballots with a cap: how much of it is used, and why a tap was refused. */
export function MarkCount({
	type,
	marks,
}: {
	readonly type: ElectionType;
	readonly marks: Marks;
}): ReactNode {
	const { t } = useTranslation();
	const { picked, max, wasRefused } = marks;
	const hasCap = type === 'multiple' || type === 'open';
	const count = t('ballot.selected', { picked: picked.length, max });
	useAnnouncement(hasCap && marks.wasTouched ? count : undefined);
	if (!hasCap) return null;
	return (
		<>
			{wasRefused && <Callout tone="error" text={t('ballot.capReached', { max })} />}
			<Caption bold centered>
				{count}
			</Caption>
		</>
	);
}
