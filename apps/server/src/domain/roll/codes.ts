import { INVITE_CODE_LENGTH } from '@quorate/core';
import type { Context } from '../../context';
import { randomCode } from '../../crypto/random-code';
import type { Tables } from '../../store/store';

export async function freshInviteCode(tables: Tables): Promise<string> {
	const inviteCode = randomCode(INVITE_CODE_LENGTH);
	const holder =
		(await tables.elections.find({ inviteCode })) ?? (await tables.groups.find({ inviteCode }));
	return holder ? freshInviteCode(tables) : inviteCode;
}

export function inviteLink({ settings }: Context, code: string): string {
	return `${settings.PUBLIC_URL}/i/${code}`;
}
