import {
	getCountries,
	getCountryCallingCode,
	leadsCallingCode,
	searchKey,
	type CountryCode,
} from '@quorate/core';
import englishNames from 'i18n-iso-countries/langs/en.json';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PickerSheet } from '../../components/layout/PickerSheet';
import { type PickerItem } from '../../components/layout/picker-search';
import { AppText, Caption } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { Tappable } from '../../components/ui/Tappable';
import { useLook } from '../../theme/useLook';

const NAMES: Record<CountryCode, string | string[]> = {
	...englishNames.countries,
	// These have a calling code, but no entry of their own in ISO 3166.
	AC: 'Ascension Island',
	TA: 'Tristan da Cunha',
};

function describe(id: CountryCode): PickerItem {
	const [label = id, ...aliases] = [NAMES[id]].flat();
	const detail = `+${getCountryCallingCode(id)}`;
	return { id, label, detail, aliases: leadsCallingCode(id) ? [...aliases, detail] : aliases };
}

function allCountries(): PickerItem[] {
	const keyed = getCountries()
		.map(describe)
		.map((item) => ({ item, key: searchKey(item.label) }));
	return keyed.sort((a, b) => (a.key < b.key ? -1 : 1)).map(({ item }) => item);
}

interface Props {
	readonly country: CountryCode;
	readonly onChange: (country: CountryCode) => void;
}

export function CountryField({ country, onChange }: Props): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const [isPicking, setPicking] = useState(false);
	const countries = useMemo(() => (isPicking ? allCountries() : []), [isPicking]);
	const { label, detail } = describe(country);
	return (
		<View style={tw`gap-1.5`}>
			<Caption aria-hidden bold color="ink">
				{t('signIn.country')}
			</Caption>
			<Tappable
				aria-label={t('signIn.countryIs', { name: `${label} ${detail}` })}
				onPress={() => setPicking(true)}
				style={tw`min-h-12 flex-row items-center gap-3 rounded-xl border border-edge bg-card px-3.5 py-2`}
			>
				<AppText style={tw`flex-1`}>{label}</AppText>
				<AppText color="muted">{detail}</AppText>
				<Icon name="chevron-down" size={12} />
			</Tappable>
			{isPicking && (
				<PickerSheet
					title={t('signIn.country')}
					searchLabel={t('signIn.searchCountries')}
					role="radio"
					items={countries}
					chosenIds={[country]}
					onChoose={(id) => {
						onChange(id as CountryCode);
						setPicking(false);
					}}
					onDismiss={() => setPicking(false)}
				/>
			)}
		</View>
	);
}
