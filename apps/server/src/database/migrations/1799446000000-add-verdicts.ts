import type { MigrationInterface, QueryRunner } from 'typeorm';

const ELECTIONS = `
ALTER TABLE elections
	ADD revision uuid NOT NULL DEFAULT gen_random_uuid(),
	ADD timing jsonb NOT NULL DEFAULT '{"opens": "picked", "closes": "picked"}',
	ADD schedule_changes jsonb NOT NULL DEFAULT '[]',
	ADD opened_at timestamptz,
	ADD withdrawal_reason text,
	ADD is_motion boolean NOT NULL DEFAULT false,
	ADD rules jsonb NOT NULL DEFAULT '{"needed": "most", "of": "votes", "seats": 1, "quorum": null}';
ALTER TABLE elections
	ALTER revision DROP DEFAULT, ALTER timing DROP DEFAULT, ALTER schedule_changes DROP DEFAULT,
	ALTER is_motion DROP DEFAULT, ALTER rules DROP DEFAULT;

-- One that was published late opened when its organizer was told so, and before anyone joined.
UPDATE elections e SET opened_at = greatest(opens_at, created_at, least(
	(SELECT created_at FROM alerts WHERE user_id = e.organizer_id AND election_id = e.id AND kind = 'opened'),
	(SELECT min(joined_at) FROM participants WHERE state = 'admitted' AND election_id = e.id)
)) WHERE status IN ('open', 'closed');

ALTER TABLE jobs
	DROP CONSTRAINT jobs_pkey,
	ADD PRIMARY KEY (election_id, kind, due_at),
	ADD failures integer NOT NULL DEFAULT 0;`;

const ADMITTED =
	'(SELECT coalesce(sum(admitted), 0) FROM headcounts WHERE election_id = r.election_id)';

// The verdict that the default rules give, on the winners as they were stored.
const VERDICTS = `
ALTER TABLE results ADD unreadable integer NOT NULL DEFAULT 0, ADD verdict jsonb;
ALTER TABLE results ALTER unreadable DROP DEFAULT;

UPDATE results r SET verdict = jsonb_build_object(
	'outcome', CASE cardinality(winner_ids) WHEN 0 THEN 'no_votes' WHEN 1 THEN 'won' ELSE 'tie' END,
	'base', ballot_count - coalesce((
		SELECT (tally ->> 'count')::integer
		FROM jsonb_array_elements(e.options) option, jsonb_array_elements(r.tallies -> 'options') tally
		WHERE option -> 'isAbstain' = 'true' AND tally -> 'optionId' = option -> 'id'
	), 0),
	'needed', NULL,
	'eligible', ${ADMITTED},
	'quorum', NULL,
	'tiedIds', CASE WHEN cardinality(winner_ids) > 1 THEN winner_ids ELSE '{}' END
) FROM elections e WHERE e.id = r.election_id AND r.final;`;

// Exact scores and piles of picks can be solved for who picked whom.
const TRUST_SCORES = `
UPDATE results r SET tallies = (
	SELECT jsonb_build_object(
		'scores', coalesce(jsonb_agg(
			row || jsonb_build_object('score', trim_scale(round((row ->> 'score')::numeric * steps) / steps))
			ORDER BY place
		) FILTER (WHERE place <= 100), '[]'),
		'moreLevel', count(*) FILTER (WHERE place > 100))
	FROM jsonb_array_elements(tallies -> 'scores') WITH ORDINALITY AS scores (row, place),
		(SELECT CASE WHEN ${ADMITTED} <= 20 THEN 20 WHEN ${ADMITTED} <= 200 THEN 100 ELSE 1000 END) AS size (steps)
) WHERE tallies ? 'scores';

DELETE FROM ballot_piles WHERE election_id IN (SELECT id FROM elections WHERE type = 'open');`;

export class AddVerdicts implements MigrationInterface {
	readonly name = 'AddVerdicts1799446000000';

	async up(runner: QueryRunner): Promise<void> {
		await runner.query([ELECTIONS, VERDICTS, TRUST_SCORES].join('\n'));
	}

	down(): Promise<void> {
		throw new Error('Rounded scores cannot be made exact again. Restore a backup instead.');
	}
}
