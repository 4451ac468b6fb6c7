import type { InvitationRecord, QueuedText } from '../../store/invitations';
import { boolean, idIn, integer, nullable, primary, table, text, time, uuid } from '../table';

export const Invitations = table<InvitationRecord>(
	'invitations',
	{
		id: primary(uuid),
		rollId: idIn('rolls', 'CASCADE'),
		phone: nullable(text),
		name: nullable(text),
		searchText: nullable(text),
		channel: text,
		state: text,
		listedAt: time,
		sentAt: time,
		sending: boolean,
		unconfirmed: boolean,
		isAwaited: boolean,
		isDismissed: boolean,
	},
	{
		uniques: [{ columns: ['phone', 'rollId'] }],
		indices: [
			{ columns: ['rollId'], unique: true, where: `channel = 'link'` },
			{ columns: ['rollId', 'listedAt', 'id'] },
			{ columns: ['state', 'rollId', 'listedAt', 'id'] },
			{ name: 'invitations_search_text_idx', columns: ['searchText'], synchronize: false },
		],
	},
);

export const QueuedTexts = table<QueuedText>(
	'queued_texts',
	{
		id: primary(uuid),
		kind: text,
		rollId: idIn('rolls'),
		invitationId: nullable(idIn('invitations', 'CASCADE')),
		phone: text,
		senderId: idIn('users'),
		turn: integer,
		takenAt: nullable(time),
	},
	{ indices: [{ columns: ['turn'] }, { columns: ['invitationId'] }] },
);
