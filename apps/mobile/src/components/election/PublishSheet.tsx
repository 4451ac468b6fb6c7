import type { ElectionFields, Schedule } from '@quorate/core';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../layout/ConfirmSheet';
import { AppText } from '../ui/AppText';
import { Fact } from '../ui/Fact';
import { TYPE_ICONS } from './ElectionLabels';
import { ScheduleSentence } from './ScheduleSentence';

// Longer lists would push the closing time out of view.
const MAX_LISTED_LENGTH = 80;

interface Props extends Pick<
	ComponentProps<typeof ConfirmSheet>,
	'request' | 'onConfirm' | 'onDismiss' | 'children'
> {
	readonly election: Pick<ElectionFields, 'title' | 'type' | 'requireReview'> & {
		readonly options: readonly { readonly label: string }[];
	};
	readonly scheduleAt: (now: number) => Schedule;
}

export function PublishSheet({ election, scheduleAt, children, ...sheet }: Props): ReactNode {
	const { t } = useTranslation();
	const labels = election.options.map(({ label }) => label.trim()).join(' · ');
	const options =
		labels.length > MAX_LISTED_LENGTH
			? t('publish.optionCount', { total: election.options.length })
			: labels;
	const ballot = [t(`type.${election.type}`), options].filter(Boolean).join(': ');
	return (
		<ConfirmSheet
			title={t('publish.title')}
			confirmLabel={t('publish.confirm')}
			dismissLabel={t('publish.notYet')}
			{...sheet}
		>
			<AppText bold>{election.title}</AppText>
			<Fact large icon={TYPE_ICONS[election.type]} text={ballot} />
			{children}
			<ScheduleSentence large scheduleAt={scheduleAt} />
			<Fact large icon="lock" text={t('publish.locks')} />
			<Fact
				large
				icon="users"
				text={t(election.requireReview ? 'editor.requireReviewHint' : 'overview.reviewOff')}
			/>
		</ConfirmSheet>
	);
}
