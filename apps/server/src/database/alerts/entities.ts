import type { AlertRecord } from '../../store/alerts';
import { boolean, idIn, primary, randomUuid, table, text, time } from '../table';

export const Alerts = table<AlertRecord>(
	'alerts',
	{
		id: primary(randomUuid),
		userId: idIn('users'),
		electionId: idIn('elections'),
		kind: text,
		read: { ...boolean, default: false },
		createdAt: time,
	},
	{
		uniques: [{ columns: ['userId', 'electionId', 'kind'] }],
		indices: [{ columns: ['userId', 'createdAt', 'id'] }],
	},
);
