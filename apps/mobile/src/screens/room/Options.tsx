import type { Election } from '@quorate/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Chips, lengthOf, MOST_CHARACTERS, Note } from './Chips';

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
