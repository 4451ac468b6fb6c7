import type { AlertRecord } from '../../store/alerts';
import { boolean, primary, table, text, time, uuid } from '../table';

export const Alerts = table<AlertRecord>('alerts', {
	id: primary(uuid),
	userId: uuid,
	electionId: uuid,
	kind: text,
	read: boolean,
	createdAt: time,
});
