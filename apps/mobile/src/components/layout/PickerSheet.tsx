import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useLook } from '../../theme/useLook';
import { Caption } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ChoiceCard } from '../ui/ChoiceCard';
import { TextField } from '../ui/TextField';
import { searchIn, type PickerItem } from './picker-search';
import { Sheet } from './Sheet';

interface Props {
	readonly title: string;
	readonly searchLabel: string;
	readonly role: 'radio' | 'checkbox';
	readonly items: readonly PickerItem[];
	readonly chosenIds: readonly string[];
	readonly onChoose: (id: string) => void;
	readonly onDismiss: () => void;
}

/** A long list with a search field. */
export function PickerSheet({
	title,
	searchLabel,
	role,
	items,
	chosenIds,
	onChoose,
	onDismiss,
}: Props): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const [search, setSearch] = useState('');
	const find = useMemo(() => searchIn(items), [items]);
	return (
		<Sheet tall title={title} onDismiss={onDismiss}>
			<View style={tw`px-4 pb-3`}>
				<TextField
					compact
					label={searchLabel}
					value={search}
					onChangeText={setSearch}
					autoCorrect={false}
				/>
			</View>
			<FlatList
				data={find(search)}
				keyboardShouldPersistTaps="handled"
				style={tw`flex-1`}
				contentContainerStyle={tw`gap-2 px-4`}
				ListEmptyComponent={<Caption centered>{t('common.noMatches')}</Caption>}
				renderItem={({ item: { id, label, detail } }) => (
					<ChoiceCard
						id={id}
						label={label}
						detail={detail}
						role={role}
						checked={chosenIds.includes(id)}
						onChoose={onChoose}
					/>
				)}
			/>
			<View style={tw`p-4`}>
				<Button kind="filled" label={t('common.done')} onPress={onDismiss} />
			</View>
		</Sheet>
	);
}
