import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AddressBook } from '../../device/device';
import { useServices } from '../../session/services';
import type { PickerItem } from '../layout/picker-search';
import { PickerSheet } from '../layout/PickerSheet';
import { Button } from '../ui/Button';
import { Callout, FailureCallout } from '../ui/Callout';

/** One row for each number in the address book, or null without permission. */
async function numbersIn(addressBook: AddressBook): Promise<PickerItem[] | null> {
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

const asLine = ({ id, label }: PickerItem): string => (label === id ? id : `${label}: ${id}`);

interface Props {
	readonly disabled?: boolean;
	/** Gets a line of name and number for each contact. */
	readonly onPick: (lines: readonly string[]) => void;
}

export function ContactPicker({ disabled, onPick }: Props): ReactNode {
	const { t } = useTranslation();
	const { contacts } = useServices().device;
	const numbers = useMutation({ mutationFn: numbersIn });
	const [chosen, setChosen] = useState<readonly string[]>([]);
	const items = numbers.data ?? [];
	if (!contacts) return null;
	return (
		<>
			<Button
				icon="address-book"
				label={t('people.contacts')}
				busy={numbers.isPending}
				disabled={disabled}
				onPress={() => numbers.mutate(contacts)}
			/>
			<FailureCallout error={numbers.error} />
			{numbers.data === null && <Callout text={t('people.contactsDenied')} />}
			{numbers.data?.length === 0 && <Callout text={t('people.contactsEmpty')} />}
			{items.length > 0 && (
				<PickerSheet
					title={t('people.contactsTitle')}
					searchLabel={t('people.searchContacts')}
					role="checkbox"
					items={items}
					chosenIds={chosen}
					onChoose={(id) =>
						setChosen(
							chosen.includes(id) ? chosen.filter((other) => other !== id) : [...chosen, id],
						)
					}
					onDismiss={() => {
						onPick(items.filter(({ id }) => chosen.includes(id)).map(asLine));
						setChosen([]);
						numbers.reset();
					}}
				/>
			)}
		</>
	);
}
