import { formatPhone, type ListedPerson, type PeopleList } from '@quorate/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLook } from '../../theme/useLook';
import { Sheet } from '../layout/Sheet';
import { AppText, Caption } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Fact } from '../ui/Fact';

const SHOWN_IN_PLACE = 5;

function PersonLine({ name, phone }: ListedPerson): ReactNode {
	const { tw } = useLook();
	return (
		<View
			accessible
			style={tw`flex-row flex-wrap items-center justify-between gap-x-3 border-t border-line px-4 py-2.5`}
		>
			<AppText>{name ?? formatPhone(phone)}</AppText>
			{name !== null && <Caption>{formatPhone(phone)}</Caption>}
		</View>
	);
}

export function PeopleRead({ people, repeats }: Omit<PeopleList, 'problems'>): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const [showsAll, setShowsAll] = useState(false);
	const count = people.length;
	const title = t('people.count', { count });
	useAnnouncement(count > 0 ? title : undefined);
	if (count === 0) return null;
	return (
		<Card style={tw`gap-0 p-0`}>
			<View style={tw`flex-row flex-wrap items-center justify-between gap-x-3 px-4 py-3`}>
				<Fact large bold icon="circle-check" color="success" text={title} />
				{repeats > 0 && <Caption>{t('people.repeats', { count: repeats })}</Caption>}
			</View>
			{people.slice(0, SHOWN_IN_PLACE).map((person) => (
				<PersonLine key={person.phone} {...person} />
			))}
			{count > SHOWN_IN_PLACE && (
				<View style={tw`border-t border-line`}>
					<Button
						kind="plain"
						label={t('people.showAll', { count })}
						onPress={() => setShowsAll(true)}
					/>
				</View>
			)}
			{showsAll && (
				<Sheet tall title={title} onDismiss={() => setShowsAll(false)}>
					<FlatList
						data={people}
						keyExtractor={({ phone }) => phone}
						renderItem={({ item }) => <PersonLine {...item} />}
						initialNumToRender={16}
						windowSize={5}
						tabIndex={0}
						style={tw`flex-1`}
					/>
					<View style={tw`p-4`}>
						<Button kind="filled" label={t('common.done')} onPress={() => setShowsAll(false)} />
					</View>
				</Sheet>
			)}
		</Card>
	);
}
