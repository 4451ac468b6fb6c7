import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Callout, FailureCallout } from '../../components/Callout';
import { PickerSheet, type PickerItem } from '../../components/PickerSheet';
import type { AddressBook } from '../../device/device';
import { useServices } from '../../providers/services';

/** One row for each number. Null without permission. */
async function listNumbers(addressBook: AddressBook): Promise<PickerItem[] | null> {
	const contacts = await addressBook.list();
	if (!contacts) return null;
	const names = new Map(
		contacts.flatMap(({ name, numbers }) =>
			numbers.map((number) => [number, name || number] as const),
		),
	);
	const collator = new Intl.Collator();
	return [...names]
		.map(([id, label]) => ({ id, label, detail: id }))
		.sort((a, b) => collator.compare(a.label, b.label));
}

export function ContactsButton({
	onPick,
}: {
	readonly onPick: (numbers: readonly string[]) => void;
}): ReactNode {
	const { t } = useTranslation();
	const { device } = useServices();
	const { data: numbers, ...reading } = useMutation({
		mutationFn: () => listNumbers(device.contacts),
	});
	const [chosen, setChosen] = useState<readonly string[]>([]);

	function finish(): void {
		onPick(chosen);
		setChosen([]);
		reading.reset();
	}

	return (
		<>
			<Button
				icon="address-book"
				label={t('invite.contacts')}
				busy={reading.isPending}
				onPress={reading.mutate}
			/>
			<FailureCallout error={reading.error} />
			{numbers === null && <Callout text={t('invite.contactsDenied')} />}
			{numbers?.length === 0 && <Callout text={t('invite.contactsEmpty')} />}
			{numbers && numbers.length > 0 && (
				<PickerSheet
					title={t('invite.contactsTitle')}
					searchLabel={t('invite.searchContacts')}
					role="checkbox"
					items={numbers}
					chosenIds={chosen}
					onChoose={(id) =>
						setChosen(
							chosen.includes(id) ? chosen.filter((other) => other !== id) : [...chosen, id],
						)
					}
					onDismiss={finish}
				/>
			)}
		</>
	);
}
