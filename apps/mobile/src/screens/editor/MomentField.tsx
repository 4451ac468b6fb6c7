import moment from 'moment';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
	DatePickerModal,
	en,
	registerTranslation,
	TimePickerModal,
} from 'react-native-paper-dates';
import { ButtonRow } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useServices } from '../../providers/services';

registerTranslation('en', en);

interface Props {
	readonly field: 'opensAt' | 'closesAt';
	readonly value: number;
	readonly onChange: (value: number) => void;
}

/** A day and a time in the phone's zone. It shows the instant, so a time that clocks skip appears as it will be used. */
export function MomentField({ field, value, onChange }: Props): ReactNode {
	const { t, i18n } = useTranslation();
	const { device, connection } = useServices();
	const format = useTimeFormat();
	const [picking, setPicking] = useState<'day' | 'clock' | null>(null);
	const current = new Date(value);

	function choose(day: Date, hours: number, minutes: number): void {
		onChange(new Date(day.getFullYear(), day.getMonth(), day.getDate(), hours, minutes).getTime());
		setPicking(null);
	}

	const picker = { visible: true, locale: i18n.language, onDismiss: () => setPicking(null) };
	return (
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
					onPress={() => {
						Keyboard.dismiss();
						setPicking(part);
					}}
				/>
			))}
			{picking === 'day' && (
				<DatePickerModal
					{...picker}
					mode="single"
					label={t(`editor.picker.${field}.day`)}
					date={current}
					validRange={{ startDate: moment(connection.now()).startOf('day').toDate() }}
					onConfirm={({ date }) =>
						choose(date ?? current, current.getHours(), current.getMinutes())
					}
				/>
			)}
			{picking === 'clock' && (
				<TimePickerModal
					{...picker}
					label={t(`editor.picker.${field}.clock`)}
					confirmLabel={t('common.save')}
					cancelLabel={t('common.cancel')}
					defaultInputType="keyboard"
					use24HourClock={device.locale.uses24HourClock()}
					hours={current.getHours()}
					minutes={current.getMinutes()}
					onConfirm={({ hours, minutes }) => choose(current, hours, minutes)}
				/>
			)}
		</ButtonRow>
	);
}
