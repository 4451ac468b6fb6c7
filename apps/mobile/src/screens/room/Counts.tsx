import { nameFinder, optionTotals, type Election, type Result } from '@quorate/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { barTone } from '../../components/election/fate';
import { Bar } from '../../components/ui/Bar';
import { useLook } from '../../theme/useLook';
import { Chips, lengthOf, MOST_CHARACTERS, Note, ROOMY_CHARACTERS, type Row } from './Chips';
import { RoomText } from './RoomText';
import { useScale } from './scale';

const MOST_BARS = 3;

interface Tally {
	readonly rows: readonly Required<Row>[];
	readonly base: number;
	readonly note?: string;
}

function tallyOf(election: Election, result: Exclude<Result, { type: 'open' }>): Tally {
	if (result.type === 'ranked') {
		const nameOf = nameFinder(election, result);
		const rows = (result.tallies.rounds.at(-1)?.counts ?? [])
			.map(({ optionId: id, count }) => ({ id, count, label: nameOf(id) }))
			.sort((a, b) => b.count - a.count);
		return {
			rows,
			base: rows.reduce((sum, { count }) => sum + count, 0),
			note: t('room.lastRound'),
		};
	}
	const { contenders, base, abstentions } = optionTotals(election, result);
	const note = abstentions ? t('results.abstentions', { count: abstentions }) : undefined;
	return { rows: contenders, base, note };
}

interface Props {
	readonly election: Election;
	readonly result: Result;
}

/** As many of the leading counts as fit. Open voting's are of members, whom the room does not name. */
export function Counts({ election, result }: Props): ReactNode {
	const { tw } = useLook();
	const { px } = useScale();
	if (result.type === 'open') return null;
	const { rows, base, note } = tallyOf(election, result);
	const shown = rows.filter((_, index) => lengthOf(rows.slice(0, index + 1)) <= MOST_CHARACTERS);
	const more = rows.length - shown.length;
	const notes = [
		!result.final && t('results.soFar'),
		more > 0 && t('room.more', { count: more }),
		note,
	];
	return (
		<View style={{ gap: px(12, 10) }}>
			{rows.length > MOST_BARS || lengthOf(rows) > ROOMY_CHARACTERS ? (
				<Chips rows={shown} />
			) : (
				rows.map(({ id, label, count }) => (
					<View key={id} accessible style={{ gap: px(4, 4) }}>
						<View style={tw`flex-row justify-between gap-4`}>
							<RoomText centered={false} size={[28, 18]} style={tw`shrink`}>
								{label}
							</RoomText>
							<RoomText bold size={[28, 18]} style={tw`shrink-0`}>
								{count}
							</RoomText>
						</View>
						<Bar
							percent={base && (100 * count) / base}
							tone={barTone(id, result)}
							height={px(16, 10)}
						/>
					</View>
				))
			)}
			<Note text={notes.filter(Boolean).join(' · ')} />
		</View>
	);
}
