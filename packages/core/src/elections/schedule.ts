import * as v from 'valibot';
import { TimeSchema } from '../api/conventions';
import type { Checked, Problem } from '../api/problems';
import { LIMITS } from '../limits';
import { toIso, toMillis, type Instant, type IsoTime } from '../time';
import { statusAt, type Lifecycle, type Schedule } from './lifecycle';

export const TimingSchema = v.object({
	opens: v.optional(v.picklist(['picked', 'now']), 'picked'),
	closes: v.optional(v.picklist(['picked', 'length']), 'picked'),
});

/** What a draft's times mean. `now` is the moment of publishing, and `length` keeps its distance from the opening. */
export type Timing = Readonly<v.InferOutput<typeof TimingSchema>>;

export const ScheduleRequestSchema = v.object({
	opensAt: v.optional(TimeSchema),
	closesAt: v.optional(TimeSchema),
});
export type ScheduleRequest = v.InferOutput<typeof ScheduleRequestSchema>;

export function lengthProblem({ opensAt, closesAt }: Schedule): Problem | null {
	const length = toMillis(closesAt) - toMillis(opensAt);
	if (length <= 0) return 'closesBeforeOpening';
	if (length < LIMITS.votingMs.min) return 'votingShort';
	return length > LIMITS.votingMs.max ? 'votingLong' : null;
}

/** The app's check before publishing. The API itself publishes until the closing time. */
export function closingProblem(schedule: Schedule, now: Instant): Problem | null {
	const left = toMillis(schedule.closesAt) - toMillis(now);
	if (left <= 0) return 'closingPassed';
	return lengthProblem(schedule) ?? (left < LIMITS.votingMs.min ? 'closingNear' : null);
}

/** The times that a draft gets if it is published now. A picked time never moves. */
export function scheduleOnPublishing(
	draft: Schedule & { readonly timing: Timing },
	now: Instant,
): Schedule<IsoTime> {
	const { opensAt, closesAt, timing } = draft;
	const delay = timing.opens === 'now' ? toMillis(now) - toMillis(opensAt) : 0;
	return {
		opensAt: toIso(toMillis(opensAt) + delay),
		closesAt: toIso(toMillis(closesAt) + (timing.closes === 'length' ? delay : 0)),
	};
}

/** The times of a scheduled or open election after the chair's request. An open one can only get longer. */
export function checkScheduleChange(
	election: Lifecycle,
	request: ScheduleRequest,
	now: Instant,
): Checked<Schedule<IsoTime>> {
	const isOpen = statusAt(election, now) === 'open';
	const wantedOpening = toMillis(request.opensAt ?? election.opensAt);
	const schedule = {
		opensAt: toIso(isOpen ? election.opensAt : Math.max(wantedOpening, toMillis(now))),
		closesAt: toIso(request.closesAt ?? election.closesAt),
	};
	if (isOpen && request.opensAt && wantedOpening > toMillis(now)) {
		return { ok: false, problems: { opensAt: 'alreadyOpen' } };
	}
	const isCutShort = isOpen && toMillis(schedule.closesAt) < toMillis(election.closesAt);
	const closesAt = isCutShort ? 'closingEarlier' : lengthProblem(schedule);
	return closesAt ? { ok: false, problems: { closesAt } } : { ok: true, value: schedule };
}
