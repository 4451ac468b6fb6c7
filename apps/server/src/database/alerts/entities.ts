import type { AlertRecord } from '../../store/alerts';
import { boolean, idIn, primary, randomUuid, table, text, time } from '../table';

export const Alerts = table<AlertRecord>(
	'alerts',
	{
		id: primary(randomUuid),
		userId: idIn('users'),
		rollId: idIn('rolls'),
		kind: text,
		read: { ...boolean, default: false },
		createdAt: time,
	},
	{
		uniques: [{ columns: ['userId', 'rollId', 'kind'] }],
		indices: [
			{ columns: ['userId', 'createdAt', 'id'] },
			{ columns: ['userId'], where: 'NOT read' },
			{ columns: ['rollId'], where: `kind = 'invite'` },
		],
	},
);
