import { formatPhone, type Invitation, type Participant } from '@quorate/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useInvitations } from '../../api/invitations';
import type { Review } from '../../api/participants';
import type { RollChange, RollKey } from '../../api/rolls';
import { ButtonRow } from '../../components/layout/ActionBar';
import { PagedList } from '../../components/layout/PagedList';
import { Sheet } from '../../components/layout/Sheet';
import { Caption } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { FailureCallout } from '../../components/ui/Callout';
import { ChoiceCard } from '../../components/ui/ChoiceCard';
import { SearchField } from '../../components/ui/SearchField';
import { useSettled } from '../../hooks/useSettled';
import { failedWith } from '../../session/failure';
import { useLook } from '../../theme/useLook';

interface Props {
	readonly roll: RollKey;
	readonly name: string;
	readonly review: RollChange<Participant, Review>;
	readonly onDismiss: () => void;
}

const isYetToJoin = ({ state, phone }: Invitation): boolean =>
	state !== 'accepted' && phone !== null;

/** Admits someone as a person who is on the list under another number. */
export function ListedPersonSheet({ roll, name, review, onDismiss }: Props): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const [typed, setTyped] = useState('');
	const [chosenId, setChosenId] = useState<string>();
	const q = useSettled(typed.trim());
	const { items, query } = useInvitations(roll, { q });
	const entries = useMemo(() => items.filter(isYetToJoin), [items]);

	function admit(): void {
		review.mutate(
			{ decision: 'admit', invitationId: chosenId },
			// The new selfie is on the card behind this sheet.
			{ onError: (error) => failedWith(error, 'selfie_changed') && onDismiss() },
		);
	}

	return (
		<Sheet tall title={t('participants.matchTitle', { name })} onDismiss={onDismiss}>
			<PagedList
				list={{ items: entries, query }}
				filter={q}
				shape="rows"
				empty={
					<Caption centered>{t(q ? 'common.noMatches' : 'participants.nobodyAwaited')}</Caption>
				}
				header={
					<View style={tw`-mt-4 gap-3`}>
						<Caption>{t('participants.matchNote')}</Caption>
						<SearchField label={t('invitations.search')} value={typed} onChangeText={setTyped} />
					</View>
				}
				row={(entry, hasLeft) => {
					const phone = formatPhone(entry.phone ?? '');
					return (
						<ChoiceCard
							id={entry.id}
							role="radio"
							label={entry.name ?? phone}
							detail={entry.name === null ? undefined : phone}
							checked={entry.id === chosenId}
							disabled={hasLeft}
							onChoose={setChosenId}
						/>
					);
				}}
			/>
			<View style={tw`gap-2 p-4`}>
				<FailureCallout error={review.error} />
				<ButtonRow>
					<Button grow label={t('common.cancel')} onPress={onDismiss} />
					<Button
						grow
						kind="filled"
						label={t('participants.admit')}
						busy={review.isPending}
						disabled={!entries.some(({ id }) => id === chosenId)}
						onPress={admit}
					/>
				</ButtonRow>
			</View>
		</Sheet>
	);
}
