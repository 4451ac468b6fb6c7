import type { Schedule } from '@quorate/core';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { ConfirmSheet } from './ConfirmSheet';
import { Fact } from './Fact';
import { ScheduleSentence } from './ScheduleSentence';

interface Props extends Pick<
	ComponentProps<typeof ConfirmSheet>,
	'request' | 'onConfirm' | 'onDismiss' | 'children'
> {
	readonly election: { readonly title: string; readonly requireReview: boolean };
	readonly scheduleAt: (now: number) => Schedule;
}

export function PublishSheet({ election, scheduleAt, children, ...sheet }: Props): ReactNode {
	const { t } = useTranslation();
	return (
		<ConfirmSheet
			title={t('publish.title')}
			confirmLabel={t('publish.confirm')}
			dismissLabel={t('publish.notYet')}
			{...sheet}
		>
			<AppText bold>{election.title}</AppText>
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
