import {
	toMillis,
	type Election,
	type ElectionStatus,
	type Instant,
	type IsoTime,
	type ScheduleChange,
} from '@quorate/core';
import { t } from 'i18next';
import type { overview } from './en/overview';
import { plannedTimes } from './planned-times';

export interface TimelineStop {
	readonly label: string;
	readonly time: string;
	readonly detail?: string;
}

export interface TimelineWords {
	readonly past: readonly TimelineStop[];
	readonly ahead: readonly TimelineStop[];
}

type StopName = keyof typeof overview.overview.timeline;

/** What has happened to an election and what is still to come, each in order. */
export function timelineWords(
	election: Election,
	status: ElectionStatus,
	format: (instant: Instant) => string,
): TimelineWords {
	const { opensAt, closesAt, scheduleChanges, withdrawal } = election;
	const endedAt = election.closedAt ?? closesAt;
	const stop = (name: StopName, at: IsoTime, detail?: string): TimelineStop => ({
		label: t(`overview.timeline.${name}`),
		time: format(at),
		detail,
	});
	const changeStop = (
		name: 'moved' | 'openedEarly' | 'extended',
		change: ScheduleChange,
	): TimelineStop => {
		const times = { opens: format(change.opensAt), closes: format(change.closesAt) };
		return stop(
			name,
			change.at,
			t(name === 'moved' ? 'overview.newTimes' : 'overview.newClosing', times),
		);
	};

	// "Open now" is a change made at the very moment of its own opening time.
	const moves = scheduleChanges.filter((change) => toMillis(change.at) < toMillis(change.opensAt));
	const [first, ...later] = scheduleChanges.slice(moves.length);
	const openedEarly = first && first.at === first.opensAt;
	const beforeOpening = moves.map((change) => changeStop('moved', change));
	const sinceOpening = [
		openedEarly ? changeStop('openedEarly', first) : stop('opened', election.openedAt ?? opensAt),
		...(first && !openedEarly ? [first, ...later] : later).map((change) =>
			changeStop('extended', change),
		),
	];

	switch (status) {
		case 'draft':
		case 'scheduled': {
			const times = plannedTimes(election, format);
			const ahead = (['opens', 'closes'] as const).map((name) => ({
				label: t(`overview.timeline.${name}`),
				time: times[name],
			}));
			return { past: beforeOpening, ahead };
		}
		case 'open':
			return { past: [...beforeOpening, ...sinceOpening], ahead: [stop('closes', closesAt)] };
		case 'closed': {
			const closing = toMillis(endedAt) < toMillis(closesAt) ? 'closedEarly' : 'closed';
			const end = stop(withdrawal ? 'withdrawn' : closing, endedAt);
			return { past: [...beforeOpening, ...sinceOpening, end], ahead: [] };
		}
		case 'cancelled':
			return { past: [...beforeOpening, stop('cancelled', endedAt)], ahead: [] };
	}
}
