import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { canBeMotion, isMotion, motionChoiceFor } from '../values/motion';
import { filledRows } from '../values/option-rows';
import { CheckLine } from './CheckLine';
import type { SectionProps } from './section-props';

/** Shown while the options have a motion's shape. */
export function MotionLine({
	change,
	...values
}: Omit<SectionProps<'type' | 'options' | 'motionChoice'>, 'errors' | 'anchor'>): ReactNode {
	const { t } = useTranslation();
	if (!canBeMotion(values)) return null;
	const checked = isMotion(values);
	const [first = '', second = ''] = filledRows(values.options).map(({ label }) => label.trim());
	return (
		<CheckLine
			label={checked ? t('editor.motion.on', { first, second }) : t('editor.motion.off')}
			checked={checked}
			onChange={(wanted) => change({ motionChoice: motionChoiceFor(values.options, wanted) })}
		/>
	);
}
