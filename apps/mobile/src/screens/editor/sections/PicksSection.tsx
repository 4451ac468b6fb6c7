import { LIMITS } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact } from '../../../components/ui/Fact';
import { CountField } from './CountField';
import { FormSection } from './FormSection';
import type { SectionProps } from './section-props';

/** Open voting's counterpart to the options. */
export function PicksSection({ votesPerVoter, change }: SectionProps<'votesPerVoter'>): ReactNode {
	const { t } = useTranslation();
	return (
		<FormSection title={t('editor.candidates')}>
			<Fact icon="users" text={t('editor.openNote')} />
			<CountField
				label={t('editor.votesPerVoter')}
				value={votesPerVoter}
				max={LIMITS.votesPerVoter.max}
				onChange={(value) => change({ votesPerVoter: value })}
			/>
			<Fact icon="eye" color="warning" text={t('secrecy.trust')} />
		</FormSection>
	);
}
