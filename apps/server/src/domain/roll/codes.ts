import { INVITE_CODE_LENGTH } from '@quorate/core';
import type { Context } from '../../context';
import { randomCode } from '../../crypto/random-code';
import type { ElectionRecord } from '../../store/elections';
import type { GroupRecord } from '../../store/groups';
import type { Tables } from '../../store/store';

export async function findByCode(
	tables: Tables,
	inviteCode: string,
): Promise<ElectionRecord | GroupRecord | null> {
	return (await tables.elections.find({ inviteCode })) ?? tables.groups.find({ inviteCode });
}

export async function freshInviteCode(tables: Tables): Promise<string> {
	const inviteCode = randomCode(INVITE_CODE_LENGTH);
	return (await findByCode(tables, inviteCode)) ? freshInviteCode(tables) : inviteCode;
}

export function inviteLink({ settings }: Context, code: string): string {
	return `${settings.PUBLIC_URL}/i/${code}`;
}
