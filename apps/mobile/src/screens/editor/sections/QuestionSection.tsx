import { LIMITS } from '@quorate/core';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextField } from '../../../components/ui/TextField';
import { WrappingField } from '../../../components/ui/WrappingField';
import { FormSection } from './FormSection';
import type { SectionProps } from './section-props';

export const QuestionSection = memo(function QuestionSection({
	title,
	description,
	errors,
	change,
	anchor,
}: SectionProps<'title' | 'description'>): ReactNode {
	const { t } = useTranslation();
	return (
		<FormSection title={t('editor.question')}>
			<View ref={anchor('title')}>
				<WrappingField
					autoFocus={title === ''}
					label={t('editor.title')}
					placeholder={t('editor.titleExample')}
					value={title}
					onChangeText={(text) => change({ title: text })}
					error={errors.title}
					limit={LIMITS.title.max}
				/>
			</View>
			<View ref={anchor('description')}>
				<TextField
					multiline
					label={t('editor.description')}
					value={description}
					onChangeText={(text) => change({ description: text })}
					error={errors.description}
					limit={LIMITS.description.max}
				/>
			</View>
		</FormSection>
	);
});
