import { RESULT_VISIBILITIES } from '@quorate/core';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipChoice } from '../../../components/ui/ChipChoice';
import { Fact } from '../../../components/ui/Fact';
import { FormSection } from './FormSection';
import type { SectionProps } from './section-props';

export const SettingsSection = memo(function SettingsSection({
	resultVisibility,
	change,
}: SectionProps<'resultVisibility'>): ReactNode {
	const { t } = useTranslation();
	return (
		<FormSection title={t('editor.settings')}>
			<ChipChoice
				label={t('editor.resultVisibility')}
				chips={RESULT_VISIBILITIES.map((value) => ({
					label: t(`editor.visibility.${value}`),
					checked: value === resultVisibility,
					onPress: () => change({ resultVisibility: value }),
				}))}
			/>
			{resultVisibility === 'live' ? (
				<Fact icon="eye" color="warning" text={t('secrecy.live')} />
			) : (
				<Fact icon="eye-slash" text={t('editor.hiddenNote')} />
			)}
		</FormSection>
	);
});
