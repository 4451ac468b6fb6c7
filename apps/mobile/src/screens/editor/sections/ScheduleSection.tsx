import { DAY, HOUR, MINUTE } from '@quorate/core';
import moment from 'moment';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MomentField } from '../../../components/election/MomentField';
import { ScheduleSentence } from '../../../components/election/ScheduleSentence';
import { ChipChoice } from '../../../components/ui/ChipChoice';
import { FieldError } from '../../../components/ui/FieldError';
import { useServerTime } from '../../../hooks/useServerTime';
import { durationText } from '../../../i18n/duration-text';
import { useServices } from '../../../session/services';
import { useLook } from '../../../theme/useLook';
import { scheduleErrors, scheduleOf } from '../values/form-fields';
import { FormSection } from './FormSection';
import type { SectionProps } from './section-props';

const WEEK = 7 * DAY;
const USUAL_LENGTHS = [15 * MINUTE, HOUR, DAY, WEEK];

export const ScheduleSection = memo(function ScheduleSection({
	errors,
	change,
	anchor,
	...values
}: SectionProps<'opensAt' | 'closesAt' | 'lengthMs' | 'savedOpensAt'>): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const { connection } = useServices();
	const { opensAt, closesAt, lengthMs } = values;
	// A draft or a duplicate can bring a length of its own.
	const [lengths] = useState(() =>
		[
			...USUAL_LENGTHS.filter((usual) => durationText(usual) !== durationText(lengthMs)),
			lengthMs,
		].sort((a, b) => a - b),
	);
	// These do not wait for a save, or the sentence would state an impossible plan as fact.
	const openingError = useServerTime(
		(now) => scheduleErrors(values, now).opensAt ?? errors.opensAt ?? '',
	);
	const closingError = useServerTime(
		(now) => scheduleErrors(values, now).closesAt ?? errors.closesAt ?? '',
	);

	const openLater = (): void =>
		change({ opensAt: moment(connection.now()).add(1, 'hour').startOf('hour').valueOf() });
	const pickClosing = (): void =>
		change({
			closesAt: moment(scheduleOf(values, connection.now()).closesAt).startOf('minute').valueOf(),
		});

	return (
		<FormSection title={t('overview.schedule')}>
			<View ref={anchor('opensAt')} style={tw`gap-2`}>
				<ChipChoice
					label={t('editor.opens')}
					chips={[
						{
							label: t('editor.now'),
							checked: opensAt === null,
							onPress: () => change({ opensAt: null }),
						},
						{ label: t('editor.later'), checked: opensAt !== null, onPress: openLater },
					]}
				/>
				{opensAt !== null && (
					<MomentField
						field="opensAt"
						value={opensAt}
						onChange={(value) => change({ opensAt: value })}
					/>
				)}
				<FieldError message={openingError} />
			</View>
			<View ref={anchor('closesAt')} style={tw`gap-2`}>
				<ChipChoice
					label={t('editor.closes')}
					chips={[
						...lengths.map((length) => ({
							label: length === WEEK ? t('time.week') : durationText(length),
							checked: closesAt === null && length === lengthMs,
							onPress: () => change({ closesAt: null, lengthMs: length }),
						})),
						{ label: t('editor.pickTime'), checked: closesAt !== null, onPress: pickClosing },
					]}
				/>
				{closesAt !== null && (
					<MomentField
						field="closesAt"
						value={closesAt}
						earliest={opensAt}
						onChange={(value) => change({ closesAt: value })}
					/>
				)}
				<FieldError message={closingError} />
			</View>
			{!openingError && !closingError && (
				<ScheduleSentence scheduleAt={(now) => scheduleOf(values, now)} />
			)}
		</FormSection>
	);
});
