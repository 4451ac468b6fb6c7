import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from 'react-native-paper';
import { AppText } from '../components/ui/AppText';
import { Icon, type IconName } from '../components/ui/Icon';
import { Tappable } from '../components/ui/Tappable';
import type { TabRoutes } from '../routes';
import { useLook } from '../theme/useLook';

const ICONS: Record<keyof TabRoutes, IconName> = {
	Home: 'house',
	Groups: 'people-group',
	Alerts: 'bell',
	Profile: 'user',
};

export function TabBar({
	state,
	navigation,
	insets,
	unreadAlerts,
}: BottomTabBarProps & { readonly unreadAlerts: number }): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	return (
		<View
			role="tablist"
			style={[tw`flex-row border-t border-line bg-card`, { paddingBottom: insets.bottom }]}
		>
			{(state.routeNames as (keyof TabRoutes)[]).map((route, index) => {
				const name = t(`tabs.${route}`);
				const selected = index === state.index;
				const color = selected ? 'primary' : 'muted';
				const count = route === 'Alerts' ? unreadAlerts : 0;
				return (
					<Tappable
						key={route}
						role="tab"
						aria-selected={selected}
						aria-label={count > 0 ? t('tabs.unread', { name, count }) : name}
						onPress={() => navigation.navigate(route, undefined, { merge: true })}
						style={tw`flex-1 items-center gap-0.5 py-1.5`}
					>
						<View
							aria-hidden
							style={tw.style(
								'h-7 w-14 items-center justify-center rounded-full',
								selected && 'bg-primaryTint',
							)}
						>
							<Icon name={ICONS[route]} color={color} size={18} />
						</View>
						<AppText size="badge" color={color} bold={selected}>
							{name}
						</AppText>
						{count > 0 && (
							<Badge
								size={18}
								allowFontScaling={false}
								style={tw`absolute left-1/2 top-1 ml-1 font-semibold`}
							>
								{count > 99 ? '99+' : count}
							</Badge>
						)}
					</Tappable>
				);
			})}
		</View>
	);
}
