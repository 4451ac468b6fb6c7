import { HOUR, MINUTE, SECOND, toIso } from '@quorate/core';
import { expect, test } from 'vitest';
import { voteOnStage } from '../../apps/mobile/src/screens/room/on-stage';

const NOW = Date.UTC(2030, 0, 1);

const vote = (id, status, openedAgo, closedAgo?) => ({
	id,
	status,
	opensAt: toIso(NOW - openedAgo),
	closedAt: closedAgo === undefined ? null : toIso(NOW - closedAgo),
});
const open = (id, ago) => vote(id, 'open', ago);
const closed = (id, ago) => vote(id, 'closed', 9 * HOUR, ago);
const scheduled = (id, wait) => vote(id, 'scheduled', -wait);

test.each([
	['no draft or cancelled vote', [vote('a', 'draft', 0), vote('b', 'cancelled', 0, 0)], null],
	['the vote that opened last', [open('a', HOUR), open('b', MINUTE)], 'b'],
	['a verdict until the next vote opens', [scheduled('a', MINUTE), closed('b', 9 * MINUTE)], 'b'],
	['a vote whose time has come', [scheduled('a', 0), closed('b', SECOND)], 'a'],
	['a verdict beside an open vote', [open('a', HOUR), closed('b', 5 * SECOND)], 'b'],
	['the open vote again after that', [open('a', HOUR), closed('b', 25 * SECOND)], 'a'],
	['verdicts in turn', [closed('a', 25 * SECOND), closed('b', 25 * SECOND)], 'b'],
	['the next to open', [scheduled('a', HOUR), scheduled('b', MINUTE), closed('c', 2 * HOUR)], 'b'],
	['no verdict of the last meeting', [closed('a', 2 * HOUR)], null],
])('the room sees %s', (_name, votes, expected) => {
	expect(voteOnStage(votes, NOW)).toBe(expected);
});

test('the vote that the screen was opened from stays until another opens or closes', () => {
	const votes = [open('a', HOUR), open('b', MINUTE)];
	expect(voteOnStage(votes, NOW, { id: 'a', at: NOW - SECOND })).toBe('a');
	expect(voteOnStage(votes, NOW, { id: 'a', at: NOW - 2 * MINUTE })).toBe('b');
});
