import moment from 'moment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View, type GestureResponderEvent } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { Calendar, en, registerTranslation } from 'react-native-paper-dates';
import { useLibraryTapGuard } from '../../hooks/useTapGuard';
import { useServices } from '../../session/services';
import { calendarTheme } from '../../theme/calendar-theme';
import { useLook } from '../../theme/useLook';
import { Sheet } from '../layout/Sheet';
import { Button } from '../ui/Button';

registerTranslation('en', en);

export interface MomentSheetProps {
	readonly title: string;
	readonly current: Date;
	/** No day before this instant's is offered, nor any before today. */
	readonly earliest?: number | null;
	readonly onPick: (day: Date, hours: number, minutes: number) => void;
	readonly onDismiss: () => void;
}

export function DaySheet({
	title,
	current,
	earliest,
	onPick,
	onDismiss,
}: MomentSheetProps): ReactNode {
	const { t, i18n } = useTranslation();
	const { tw, paper } = useLook();
	const today = moment(useServices().connection.now()).startOf('day');
	const first = moment.max(today, moment(earliest ?? today));
	const { judge, unlessStray } = useLibraryTapGuard();
	function judgeTap(event: GestureResponderEvent): false {
		judge(event);
		return false;
	}

	return (
		<Sheet title={title} onDismiss={onDismiss}>
			{/* It scrolls on a low screen. The calendar holds a list, which may not go in a ScrollView. */}
			<FlatList
				data={null}
				renderItem={null}
				ListHeaderComponentStyle={tw`h-108`}
				ListHeaderComponent={
					<View style={tw`flex-1`} onStartShouldSetResponderCapture={judgeTap}>
						<ThemeProvider theme={calendarTheme(paper)}>
							<Calendar
								mode="single"
								locale={i18n.language}
								startWeekOnMonday
								startYear={today.year()}
								endYear={Math.max(first.year() + 2, current.getFullYear())}
								validRange={{ startDate: first.toDate() }}
								// It opens on this month, so never on one that has no day to pick.
								startDate={moment.max(first, moment(current)).toDate()}
								date={current}
								onChange={({ date }) =>
									unlessStray(() =>
										onPick(date ?? current, current.getHours(), current.getMinutes()),
									)
								}
							/>
						</ThemeProvider>
					</View>
				}
			/>
			<View style={tw`p-4`}>
				<Button label={t('common.cancel')} onPress={onDismiss} />
			</View>
		</Sheet>
	);
}
