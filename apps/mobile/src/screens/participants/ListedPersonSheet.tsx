import { formatPhone, type Invitation } from '@quorate/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useInvitations } from '../../api/rolls/invitations';
import { ButtonRow } from '../../components/layout/ActionBar';
import { PagedList } from '../../components/layout/PagedList';
import { Sheet } from '../../components/layout/Sheet';
import { Caption } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { ChoiceCard } from '../../components/ui/ChoiceCard';
import { SearchField } from '../../components/ui/SearchField';
import { useSettled } from '../../hooks/useSettled';
import type { RollKey } from '../../session/paths';
import { useLook } from '../../theme/useLook';

export interface MatchQuestion {
	readonly name: string;
	readonly onAdmit: (invitationId: string) => void;
}

interface Props extends MatchQuestion {
	readonly roll: RollKey;
	readonly onDismiss: () => void;
}

const isYetToJoin = ({ state, phone }: Invitation): boolean =>
	state !== 'accepted' && phone !== null;

/** Admits someone as a person who is on the list under another number. */
export function ListedPersonSheet({ roll, name, onAdmit, onDismiss }: Props): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const [typed, setTyped] = useState('');
	const [chosenId, setChosenId] = useState<string>();
	const q = useSettled(typed.trim());
	const { items, query } = useInvitations(roll, { q });
	const entries = useMemo(() => items.filter(isYetToJoin), [items]);

	function admit(): void {
		if (chosenId) onAdmit(chosenId);
		onDismiss();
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
			<View style={tw`p-4`}>
				<ButtonRow>
					<Button grow label={t('common.cancel')} onPress={onDismiss} />
					<Button
						grow
						kind="filled"
						label={t('participants.admit')}
						disabled={!entries.some(({ id }) => id === chosenId)}
						onPress={admit}
					/>
				</ButtonRow>
			</View>
		</Sheet>
	);
}
