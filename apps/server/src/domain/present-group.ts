import { toIso, type Group } from '@quorate/core';
import type { Context } from '../context';
import type { Account } from '../store/accounts';
import type { GroupView } from '../store/groups';
import { organizesGroup } from './access';
import { Refusal } from './refusal';
import { inviteLink } from './roll/codes';

export function presentGroup(context: Context, account: Account, group: GroupView): Group {
	const { id, name, listedOnly, requireReview, closedAt, headcount, organizers, me } = group;
	const canManage = organizesGroup(account, group);
	const inviteCode = !closedAt && (canManage || me?.state === 'admitted') ? group.inviteCode : null;
	return {
		id,
		name,
		listedOnly,
		requireReview,
		closedAt: closedAt && toIso(closedAt),
		inviteCode,
		inviteLink: inviteCode && inviteLink(context, inviteCode),
		admitted: headcount.admitted,
		notJoined: headcount.notJoined,
		awaitingReview: canManage ? headcount.waiting : null,
		organizers,
		canManage,
		me: me && { participantId: me.id, state: me.state },
	};
}

/** Without asking whether the account may see it, for one who has its code or has just left. */
export async function readGroup(context: Context, account: Account, id: string): Promise<Group> {
	const [group] = await context.store.groups.views([id], account.id);
	if (!group) throw new Refusal('not_found');
	return presentGroup(context, account, group);
}
