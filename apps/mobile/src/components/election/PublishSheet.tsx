import {
	scheduleOnPublishing,
	toMillis,
	type Election,
	type ElectionFields,
	type Problem,
} from '@quorate/core';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Publishing } from '../../api/elections/drafts';
import { useServerTime } from '../../hooks/useServerTime';
import { ruleSentence } from '../../i18n/rule-text';
import { votersText, type Admission } from '../../i18n/voters-text';
import { ConfirmSheet } from '../layout/ConfirmSheet';
import { AppText } from '../ui/AppText';
import { Callout } from '../ui/Callout';
import { ChoiceCard } from '../ui/ChoiceCard';
import { Fact } from '../ui/Fact';
import { TYPE_ICONS } from './ElectionLabels';
import { ScheduleSentence } from './ScheduleSentence';

// Longer lists would push the closing time out of view.
const MAX_LISTED_LENGTH = 80;

interface Props extends Pick<
	ComponentProps<typeof ConfirmSheet>,
	'request' | 'failure' | 'onDismiss' | 'children'
> {
	readonly election: (Election | ElectionFields) & Admission;
	/** At most this many are on its list. */
	readonly listSize: number;
	readonly onConfirm?: (publishing: Publishing) => void;
	/** Why its times cannot be published. */
	readonly problem?: Problem;
	readonly confirmLabel?: string;
}

export function PublishSheet({
	election,
	listSize,
	problem,
	onConfirm,
	children,
	...sheet
}: Props): ReactNode {
	const { t } = useTranslation();
	const [wantsTexts, setWantsTexts] = useState(true);
	const offersTexts = listSize > 0 && !election.group && !problem;
	const opensLate = useServerTime(
		(now) => election.timing.opens === 'picked' && toMillis(election.opensAt) < now,
	);
	const labels = election.options.map(({ label }) => label.trim()).join(' · ');
	const options =
		labels.length > MAX_LISTED_LENGTH
			? t('publish.optionCount', { total: election.options.length })
			: labels;
	const kind = t(election.isMotion ? 'publish.motion' : `type.${election.type}`);
	const ballot = [kind, options].filter(Boolean).join(': ');
	const picks = election.maxSelections ?? election.votesPerVoter;
	return (
		<ConfirmSheet
			title={t('publish.title')}
			confirmLabel={t('publish.confirm')}
			dismissLabel={t('publish.notYet')}
			onConfirm={onConfirm && (() => onConfirm({ textList: offersTexts && wantsTexts }))}
			{...sheet}
		>
			{problem ? <Callout tone="error" text={t(`problem.${problem}`)} /> : children}
			<AppText bold>{election.title}</AppText>
			{offersTexts && (
				<ChoiceCard
					id="textList"
					role="checkbox"
					label={t('publish.textList')}
					detail={t('publish.texts', { count: listSize })}
					checked={wantsTexts}
					onChoose={() => setWantsTexts(!wantsTexts)}
				/>
			)}
			<Fact large icon={TYPE_ICONS[election.type]} text={ballot} />
			{picks !== null && <Fact large icon="check" text={t('publish.picks', { count: picks })} />}
			<Fact large icon="book" text={ruleSentence(election)} />
			{!problem && (
				<ScheduleSentence large scheduleAt={(now) => scheduleOnPublishing(election, now)} />
			)}
			{opensLate && !problem && <Callout text={t('publish.opensLate')} />}
			<Fact large icon="users" text={votersText(election)} />
			<Fact large icon="lock" text={t('publish.locks')} />
		</ConfirmSheet>
	);
}
