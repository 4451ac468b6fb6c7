import { LIMITS } from '@quorate/core';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Fact } from '../../../components/ui/Fact';
import { FieldError } from '../../../components/ui/FieldError';
import { useLook } from '../../../theme/useLook';
import { filledRows, presetRows, suitsPreset } from '../values/option-rows';
import { usualPicks } from '../values/picks';
import { CountField } from './CountField';
import { FormSection } from './FormSection';
import { MotionLine } from './MotionLine';
import { OptionField } from './OptionField';
import type { SectionProps } from './section-props';
import { useOptionActions } from './useOptionActions';

export const OptionsSection = memo(function OptionsSection({
	type,
	options,
	motionChoice,
	seats,
	maxSelections,
	errors,
	change,
	anchor,
}: SectionProps<'type' | 'options' | 'motionChoice' | 'maxSelections' | 'seats'>): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const { actions, focus } = useOptionActions(change);
	const [isReordering, setReordering] = useState(false);
	const filled = filledRows(options);
	const optionCount = Math.max(LIMITS.options.min, filled.length);
	const counts = { seats, maxSelections: maxSelections ?? usualPicks(seats) };
	// An abstention comes last, after at least two real options.
	const lastSpare = filled.slice(LIMITS.options.min).pop();

	function applyPreset(): void {
		Keyboard.dismiss();
		change({ options: presetRows(), motionChoice: null });
	}

	return (
		<FormSection
			title={t(type === 'ranked' ? 'editor.candidates' : 'editor.options')}
			action={
				type === 'single' &&
				suitsPreset(options) && (
					<Button icon="bolt" label={t('editor.preset')} onPress={applyPreset} />
				)
			}
		>
			<View style={tw`gap-2`}>
				{options.map((row, index) => (
					<OptionField
						key={row.key}
						row={row}
						index={index}
						isLast={index === options.length - 1}
						canAbstain={type === 'single'}
						offersMark={row === lastSpare}
						isReordering={isReordering}
						error={errors[row.key]}
						focus={focus?.key === row.key ? focus : null}
						actions={actions}
						anchor={anchor}
					/>
				))}
				<View ref={anchor('options')}>
					<FieldError
						message={filled.length > LIMITS.options.max ? t('problem.optionsMany') : errors.options}
					/>
					<View style={tw`-mx-2 flex-row flex-wrap justify-between`}>
						<Button
							kind="plain"
							icon="plus"
							label={t('editor.addOption')}
							disabled={options.length >= LIMITS.options.max}
							onPress={() => actions.next(options.length - 1)}
						/>
						<Button
							kind="plain"
							icon={isReordering ? 'check' : 'up-down'}
							label={t(isReordering ? 'common.done' : 'editor.reorder')}
							onPress={() => setReordering(!isReordering)}
						/>
					</View>
				</View>
				<MotionLine type={type} options={options} motionChoice={motionChoice} change={change} />
			</View>
			{type === 'multiple' &&
				(['seats', 'maxSelections'] as const).map((field) => (
					<CountField
						key={field}
						label={t(`editor.${field}`)}
						value={Math.min(counts[field], optionCount)}
						max={optionCount}
						onChange={(value) => change({ [field]: value })}
					/>
				))}
			{type === 'ranked' && <Fact icon="circle-info" text={t('editor.tieBreakNote')} />}
		</FormSection>
	);
});
