import { nameFinder, optionTotals, type Election, type Result } from '@quorate/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { barTone } from '../../components/election/fate';
import { Bar } from '../../components/ui/Bar';
import { useLook } from '../../theme/useLook';
import { RoomText } from './RoomText';
import { useScale, type Size } from './scale';

// A slide cannot scroll. It has room for this many characters, of which a chip's frame takes a few.
const MOST_CHARACTERS = 440;
const ROOMY_CHARACTERS = 130;
const FRAME_CHARACTERS = 6;
const MOST_BARS = 3;

interface Row {
	readonly id: string;
	readonly label: string;
	readonly count?: number;
}

const lengthOf = (rows: readonly Row[]): number =>
	rows.reduce((sum, { label }) => sum + label.length + FRAME_CHARACTERS, 0);

function Note({ text }: { readonly text: string }): ReactNode {
	return (
		text !== '' && (
			<RoomText color="muted" size={[24, 16]}>
				{text}
			</RoomText>
		)
	);
}

function Chips({ rows }: { readonly rows: readonly Row[] }): ReactNode {
	const { tw } = useLook();
	const { isWide, px } = useScale();
	const size: Size = lengthOf(rows) > ROOMY_CHARACTERS ? [19, 15] : [32, 18];
	const em = px(...size);
	return (
		<View
			role="list"
			style={[tw.style('flex-row flex-wrap', !isWide && 'justify-center'), { gap: em * 0.4 }]}
		>
			{rows.map(({ id, label, count }) => (
				<View
					key={id}
					accessible
					role="listitem"
					style={[
						tw`max-w-full flex-row items-center rounded-lg border border-line bg-card`,
						{ gap: em * 0.4, paddingHorizontal: em * 0.6, paddingVertical: em * 0.25 },
					]}
				>
					<RoomText size={size} style={tw`shrink`}>
						{label}
					</RoomText>
					{count !== undefined && (
						<RoomText bold size={size} style={tw`shrink-0`}>
							{count}
						</RoomText>
					)}
				</View>
			))}
		</View>
	);
}

/** All of them or none, since showing only some would favour those. */
export function Options({
	election: { type, options },
}: {
	readonly election: Election;
}): ReactNode {
	if (type === 'open') return <Note text={t('editor.openNote')} />;
	const fits = lengthOf(options) <= MOST_CHARACTERS;
	return fits ? (
		<Chips rows={options} />
	) : (
		<Note text={t('room.options', { count: options.length })} />
	);
}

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
