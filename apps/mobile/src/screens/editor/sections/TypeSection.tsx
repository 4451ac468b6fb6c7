import { ELECTION_TYPES } from '@quorate/core';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TYPE_ICONS } from '../../../components/election/ElectionLabels';
import { AppText, Caption } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { Tappable } from '../../../components/ui/Tappable';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useLook } from '../../../theme/useLook';
import { FormSection } from './FormSection';
import type { SectionProps } from './section-props';

export const TypeSection = memo(function TypeSection({
	type: chosen,
	change,
}: SectionProps<'type'>): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const isOneColumn = useHasLargeText();
	return (
		<FormSection title={t('editor.type')}>
			<View role="radiogroup" aria-label={t('editor.type')} style={tw`flex-row flex-wrap gap-2`}>
				{ELECTION_TYPES.map((type) => {
					const checked = type === chosen;
					return (
						<Tappable
							key={type}
							role="radio"
							aria-checked={checked}
							onPress={() => change({ type })}
							style={tw.style(
								'grow rounded-xl',
								isOneColumn ? 'w-full' : 'w-2/5',
								checked
									? 'border-2 border-primary bg-primaryTint p-[9px]'
									: 'border border-line bg-card p-2.5',
							)}
						>
							<View style={tw`flex-row justify-between pb-1.5 pt-0.5`}>
								<Icon name={TYPE_ICONS[type]} color={checked ? 'primary' : 'muted'} size={18} />
								{checked && <Icon name="check" color="primary" />}
							</View>
							<AppText bold>{t(`type.${type}`)}</AppText>
							<Caption>{t(`editor.typeUse.${type}`)}</Caption>
						</Tappable>
					);
				})}
			</View>
		</FormSection>
	);
});
