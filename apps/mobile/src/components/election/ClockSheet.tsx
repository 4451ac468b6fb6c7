import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../session/services';
import { ConfirmSheet } from '../layout/ConfirmSheet';
import { ChipChoice } from '../ui/ChipChoice';
import type { MomentSheetProps } from './DaySheet';

const NOON = 12;
const MINUTE_STEP = 5;

const upTo = (count: number): number[] => Array.from({ length: count }, (_, index) => index);
const twoDigits = (value: number): string => String(value).padStart(2, '0');

export function ClockSheet({ title, current, onPick, onDismiss }: MomentSheetProps): ReactNode {
	const { t } = useTranslation();
	const is24Hour = useServices().device.locale.uses24HourClock();
	const [hours, setHours] = useState(current.getHours());
	const [minutes, setMinutes] = useState(
		current.getMinutes() - (current.getMinutes() % MINUTE_STEP),
	);
	const halfStart = hours < NOON ? 0 : NOON;
	const hourChoices = is24Hour ? upTo(24) : upTo(NOON).map((hour) => halfStart + hour);

	return (
		<ConfirmSheet
			title={title}
			confirmLabel={t('common.save')}
			onConfirm={() => onPick(current, hours, minutes)}
			onDismiss={onDismiss}
		>
			<ChipChoice
				grid
				label={t('editor.picker.hour')}
				chips={hourChoices.map((hour) => ({
					label: is24Hour ? twoDigits(hour) : String(hour % NOON || NOON),
					checked: hour === hours,
					onPress: () => setHours(hour),
				}))}
			/>
			<ChipChoice
				grid
				label={t('editor.picker.minute')}
				chips={upTo(60 / MINUTE_STEP).map((step) => ({
					label: `:${twoDigits(step * MINUTE_STEP)}`,
					checked: step * MINUTE_STEP === minutes,
					onPress: () => setMinutes(step * MINUTE_STEP),
				}))}
			/>
			{!is24Hour && (
				<ChipChoice
					label={t('editor.picker.half')}
					chips={[0, NOON].map((start) => ({
						label: t(start === 0 ? 'editor.picker.am' : 'editor.picker.pm'),
						checked: start === halfStart,
						onPress: () => setHours(start + (hours % NOON)),
					}))}
				/>
			)}
		</ConfirmSheet>
	);
}
