import type { InvitationRecord } from '../../store/invitations';
import { idIn, nullable, primary, table, text, time, uuid } from '../table';

export const Invitations = table<InvitationRecord>(
	'invitations',
	{
		id: primary(uuid),
		electionId: idIn('elections'),
		phone: nullable(text),
		channel: text,
		state: text,
		sentAt: time,
		sendingUntil: nullable(time),
	},
	{
		uniques: [{ columns: ['phone', 'electionId'] }],
		indices: [
			{ columns: ['electionId'], unique: true, where: `channel = 'link'` },
			{ columns: ['electionId', 'sentAt', 'id'] },
		],
	},
);
