import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerSheet } from '../../components/layout/PickerSheet';
import { type PickerItem } from '../../components/layout/picker-search';
import { Button } from '../../components/ui/Button';
import { Callout, FailureCallout } from '../../components/ui/Callout';
import { useServices } from '../../session/services';

/** One row for each number in the address book, or null without permission. */
type ContactNumbers = UseMutationResult<PickerItem[] | null, Error, void>;

export function useContactNumbers(): ContactNumbers {
	const { device } = useServices();
	return useMutation({
		async mutationFn() {
			const contacts = await device.contacts.list();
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
		},
	});
}

interface Props {
	readonly numbers: ContactNumbers;
}

export function ContactsButton({ numbers }: Props): ReactNode {
	const { t } = useTranslation();
	return (
		<>
			<Button
				icon="address-book"
				label={t('invitations.contacts')}
				busy={numbers.isPending}
				onPress={numbers.mutate}
			/>
			<FailureCallout error={numbers.error} />
			{numbers.data === null && <Callout text={t('invitations.contactsDenied')} />}
			{numbers.data?.length === 0 && <Callout text={t('invitations.contactsEmpty')} />}
		</>
	);
}

export function ContactsSheet({
	numbers,
	onPick,
}: Props & { readonly onPick: (picked: readonly string[]) => void }): ReactNode {
	const { t } = useTranslation();
	const [chosen, setChosen] = useState<readonly string[]>([]);
	if (!numbers.data?.length) return null;
	return (
		<PickerSheet
			title={t('invitations.contactsTitle')}
			searchLabel={t('invitations.searchContacts')}
			role="checkbox"
			items={numbers.data}
			chosenIds={chosen}
			onChoose={(id) =>
				setChosen(chosen.includes(id) ? chosen.filter((other) => other !== id) : [...chosen, id])
			}
			onDismiss={() => {
				onPick(chosen);
				setChosen([]);
				numbers.reset();
			}}
		/>
	);
}
