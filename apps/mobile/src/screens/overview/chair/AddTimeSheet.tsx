import { lengthProblem, MINUTE, toIso, toMillis } from '@quorate/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChairAction } from '../../../api/elections/chair';
import { MomentField } from '../../../components/election/MomentField';
import { ChipChoice } from '../../../components/ui/ChipChoice';
import { Fact } from '../../../components/ui/Fact';
import { FieldError } from '../../../components/ui/FieldError';
import { useFlash } from '../../../hooks/useFlash';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { durationText } from '../../../i18n/duration-text';
import { ChairSheet, type ChairSheetProps } from './ChairSheet';

const EXTRAS = [2 * MINUTE, 5 * MINUTE, 15 * MINUTE] as const;

export function AddTimeSheet(props: ChairSheetProps): ReactNode {
	const { t } = useTranslation();
	const { clock, dayAndClock, isToday } = useTimeFormat();
	const flash = useFlash();
	const { id, opensAt } = props.election;
	const request = useChairAction(id, 'schedule');
	const current = toMillis(props.election.closesAt);
	// Time is added to the closing that the chair saw, so that neither a retry nor a second phone doubles it.
	const [seen] = useState(current);
	const [{ wanted, isPicked }, choose] = useState({ wanted: seen + EXTRAS[0], isPicked: false });

	const timeOf = (instant: number): string => (isToday(instant) ? clock : dayAndClock)(instant);
	const problem = lengthProblem({ opensAt, closesAt: wanted });
	const error =
		wanted <= seen
			? t('chair.addTime.notLater', { time: timeOf(current) })
			: problem && t(`problem.${problem}`);
	return (
		<ChairSheet
			{...props}
			until="open"
			title={t('chair.addTime.title')}
			confirmLabel={t('chair.addTime.action')}
			request={request}
			onConfirm={() => !error && request.mutate({ closesAt: toIso(wanted) })}
			isDone={current > seen && current >= wanted}
			onDone={() => flash(t('chair.addTime.done', { time: timeOf(current) }))}
		>
			<ChipChoice
				label={t('chair.addTime.amount')}
				chips={[
					...EXTRAS.map((extra) => ({
						label: durationText(extra),
						checked: !isPicked && wanted === seen + extra,
						onPress: () => choose({ wanted: seen + extra, isPicked: false }),
					})),
					{
						label: t('editor.pickTime'),
						checked: isPicked,
						onPress: () => choose({ wanted, isPicked: true }),
					},
				]}
			/>
			{isPicked && (
				<MomentField
					field="closesAt"
					value={wanted}
					onChange={(value) => choose({ wanted: value, isPicked })}
				/>
			)}
			{error ? (
				<FieldError message={error} />
			) : (
				<Fact
					large
					icon="clock"
					text={t('chair.addTime.text', { wanted: timeOf(wanted), current: timeOf(current) })}
				/>
			)}
		</ChairSheet>
	);
}
