import { toMillis, type Instant } from '@quorate/core';
import type { Clock } from '../../apps/server/src/context';

/** Runs like the real clock from wherever it was last put, unless frozen. */
export class MovableClock implements Clock {
	private offsetMs = 0;
	private frozenAt: number | null = null;

	now(): Date {
		return new Date((this.frozenAt ?? Date.now()) + this.offsetMs);
	}

	advance(ms: number): void {
		this.offsetMs += ms;
	}

	freezeAt(instant: Instant): void {
		this.frozenAt = toMillis(instant) - this.offsetMs;
	}

	resume(): void {
		this.offsetMs = this.now().getTime() - Date.now();
		this.frozenAt = null;
	}
}
