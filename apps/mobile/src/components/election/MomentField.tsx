import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { ButtonRow } from '../layout/ActionBar';
import { Button } from '../ui/Button';
import { ClockSheet } from './ClockSheet';
import { DaySheet, type MomentSheetProps } from './DaySheet';

interface Props extends Pick<MomentSheetProps, 'earliest'> {
	readonly field: 'opensAt' | 'closesAt';
	readonly value: number;
	readonly onChange: (value: number) => void;
}

/** A day and a time in the phone's zone. It shows the instant, so a time that clocks skip appears as it will be used. */
export function MomentField({ field, value, earliest, onChange }: Props): ReactNode {
	const { t } = useTranslation();
	const format = useTimeFormat();
	const [picking, setPicking] = useState<'day' | 'clock' | null>(null);
	const Picker = picking === 'day' ? DaySheet : ClockSheet;

	function pick(day: Date, hours: number, minutes: number): void {
		onChange(new Date(day.getFullYear(), day.getMonth(), day.getDate(), hours, minutes).getTime());
		setPicking(null);
	}

	return (
		<>
			<ButtonRow>
				{(['day', 'clock'] as const).map((part) => (
					<Button
						key={part}
						grow
						icon={part === 'day' ? 'calendar' : 'clock'}
						label={format[part](value)}
						fullLabel={t('editor.picker.current', {
							name: t(`editor.picker.${field}.${part}`),
							value: format[part](value),
						})}
						onPress={() => setPicking(part)}
					/>
				))}
			</ButtonRow>
			{picking && (
				<Picker
					title={t(`editor.picker.${field}.${picking}`)}
					current={new Date(value)}
					earliest={earliest}
					onPick={pick}
					onDismiss={() => setPicking(null)}
				/>
			)}
		</>
	);
}
