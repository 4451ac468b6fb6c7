import type { InvitationRecord } from '../../store/invitations';
import { nullable, primary, table, text, time, uuid } from '../table';

export const Invitations = table<InvitationRecord>('invitations', {
	id: primary(uuid),
	electionId: uuid,
	phone: nullable(text),
	channel: text,
	state: text,
	sentAt: time,
	sendingUntil: nullable(time),
});
