import { LIMITS, type Group } from '@quorate/core';
import { t } from 'i18next';
import type { ComponentProps, ReactNode } from 'react';
import { Heading } from '../../components/ui/AppText';
import { ChoiceCard } from '../../components/ui/ChoiceCard';
import { TextField } from '../../components/ui/TextField';
import { useLook } from '../../theme/useLook';

const RULES = ['listedOnly', 'requireReview'] as const;

type Admission = Pick<Group, (typeof RULES)[number]>;

export function GroupNameField(props: Omit<ComponentProps<typeof TextField>, 'label'>): ReactNode {
	return (
		<TextField
			label={t('newGroup.name')}
			hint={t('newGroup.nameHint')}
			limit={LIMITS.groupName.max}
			autoCapitalize="words"
			enterKeyHint="done"
			{...props}
		/>
	);
}

export function AdmissionRules({
	rules,
	onChange,
}: {
	readonly rules: Admission;
	readonly onChange: (change: Partial<Admission>) => void;
}): ReactNode {
	const { tw } = useLook();
	return (
		<>
			<Heading style={tw`mt-3`}>{t('admission.title')}</Heading>
			{RULES.map((rule) => (
				<ChoiceCard
					key={rule}
					id={rule}
					role="checkbox"
					label={t(`admission.${rule}`)}
					detail={t(`admission.${rule}Hint`)}
					checked={rules[rule]}
					onChoose={() => onChange({ [rule]: !rules[rule] })}
				/>
			))}
		</>
	);
}
