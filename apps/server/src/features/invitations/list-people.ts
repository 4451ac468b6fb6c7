import { searchKey, type ListReport, type ListRequest } from '@quorate/core';
import { randomUUID } from 'node:crypto';
import type { Context } from '../../context';
import { queueInvitations, textQuotas } from '../../domain/outbox/queue';
import { QUOTAS, spend, spendUpTo } from '../../domain/quotas';
import { Refusal } from '../../domain/refusal';
import type { LockedRoll } from '../../domain/roll/lock';
import { requireUnfinished } from '../../domain/roll/roll';
import { formerRows } from '../../domain/roll/rows';
import { whyNotTexted } from '../../messaging/why-not-texted';
import type { Account } from '../../store/accounts';
import type { InvitationRecord } from '../../store/invitations';
import { WHOLE_LIST } from '../../store/slice';
import type { Transaction } from '../../store/store';

type People = ListRequest['people'];

/** `all` refuses the whole request if the day's texts do not suffice. */
export type Texting = 'none' | 'all' | 'as_far_as_allowed';

/** Refuses numbers that get no texts, at the field that `pathOf` gives for each. */
export async function requireTextable(
	context: Context,
	people: People,
	pathOf: (index: number) => string,
): Promise<void> {
	const doubted = people.flatMap(({ phone }, index) => {
		const problem = whyNotTexted(context, phone);
		return problem ? { phone, problem, path: pathOf(index) } : [];
	});
	if (doubted.length === 0) return;
	const accounts = await context.store.users.findByPhones(doubted.map(({ phone }) => phone));
	const refused = doubted.filter(
		({ phone }) => !accounts.some((account) => account.phone === phone),
	);
	if (refused.length === 0) return;
	throw new Refusal('invalid', {
		problems: Object.fromEntries(refused.map(({ path, problem }) => [path, problem])),
	});
}

export function newEntry({ id: rollId, now }: LockedRoll): InvitationRecord {
	return {
		id: randomUUID(),
		rollId,
		phone: null,
		name: null,
		searchText: null,
		channel: 'sms',
		state: 'listed',
		listedAt: now,
		sentAt: now,
		sending: false,
		unconfirmed: false,
		isAwaited: false,
		isDismissed: false,
	};
}

function named({
	phone,
	name,
}: People[number]): Pick<InvitationRecord, 'phone' | 'name' | 'searchText'> {
	return { phone, name: name || null, searchText: `${searchKey(name ?? '')} ${phone}` };
}

async function addEntries(
	context: Context,
	tx: Transaction,
	roll: LockedRoll,
	people: People,
): Promise<InvitationRecord[]> {
	const accounts = await tx.users.findByPhones(people.map(({ phone }) => phone));
	const joined = await tx.participants.findByUsers(
		[roll.id],
		accounts.map(({ id }) => id),
	);
	const stateByPhone = new Map(
		accounts.map(({ id, phone }) => [phone, joined.find(({ userId }) => userId === id)?.state]),
	);
	// Someone rejected stays so after deleting their account, and must not be sent the code.
	const formers = await formerRows(context, tx, roll.id, people);
	for (const [index, { phone }] of people.entries()) {
		if (formers[index]?.state === 'rejected') stateByPhone.set(phone, 'rejected');
	}
	// The list is sorted by time, so each gets a millisecond of its own, above all earlier entries.
	const [newest] = await tx.invitations.list(
		{ rollId: roll.id, words: [] },
		{ ...WHOLE_LIST, limit: 1 },
	);
	const top = Math.max(roll.now.getTime(), (newest?.listedAt.getTime() ?? 0) + people.length);
	const entries = people.map((person, index): InvitationRecord => {
		const state = stateByPhone.get(person.phone);
		return {
			...newEntry(roll),
			...named(person),
			listedAt: new Date(top - index),
			state: state ? 'accepted' : 'listed',
			isAwaited: !state || state === 'awaiting_review',
		};
	});
	await tx.invitations.insert(entries);
	await tx.headcounts.add(roll.id, {
		notJoined: entries.filter(({ isAwaited }) => isAwaited).length,
	});
	const invited = accounts.filter(
		({ phone }) => roll.phase === 'underway' && !stateByPhone.get(phone),
	);
	await tx.alerts.add(
		invited.map(({ id }) => ({ userId: id, rollId: roll.id, kind: 'invite', createdAt: roll.now })),
	);
	return entries;
}

const needsText = ({ state }: InvitationRecord): boolean =>
	state === 'listed' || state === 'failed';

export async function listPeople(
	context: Context,
	tx: Transaction,
	roll: LockedRoll,
	organizer: Account,
	given: People,
	texting: Texting,
): Promise<ListReport> {
	requireUnfinished(roll);
	const people = new Map(given.toReversed().map((person) => [person.phone, person]));
	const earlier = await tx.invitations.findByPhones([...people.keys()], roll.id);
	const fresh = [...people.values()]
		.reverse()
		.filter(({ phone }) => !earlier.some((entry) => entry.phone === phone));

	// Charged before anyone is looked up, or a refusal would tell for free who has joined.
	await spend(context, tx, QUOTAS.numbersListed(organizer.phone), fresh.length);
	let paidFor = texting === 'none' ? 0 : fresh.length + earlier.filter(needsText).length;
	if (texting === 'all') await spend(context, tx, textQuotas(context, organizer), paidFor);
	else if (paidFor > 0) {
		paidFor = await spendUpTo(context, tx, textQuotas(context, organizer), paidFor);
	}

	for (const { id, phone, name } of earlier) {
		const person = people.get(phone ?? '');
		if (person?.name && person.name !== name) await tx.invitations.update([id], named(person));
	}
	const entries = [...earlier, ...(await addEntries(context, tx, roll, fresh))];
	const untexted = entries.filter(needsText);
	const texted = untexted.slice(0, paidFor);
	await queueInvitations(context, tx, organizer, texted);
	return {
		added: fresh.length,
		alreadyListed: earlier.length,
		alreadyJoined: entries.filter(({ state }) => state === 'accepted').length,
		texting: texted.length,
		notTexted: untexted.length - texted.length,
	};
}
