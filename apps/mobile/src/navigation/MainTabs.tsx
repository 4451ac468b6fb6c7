import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAlerts } from '../api/alerts';
import { useFollowChair } from '../api/following/changes';
import { useIsForeground } from '../hooks/useIsForeground';
import type { TabRoutes } from '../routes';
import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { MyGroupsScreen } from '../screens/groups/MyGroupsScreen';
import { UnfinishedGroup } from '../screens/groups/UnfinishedGroup';
import { MyElectionsScreen } from '../screens/home/MyElectionsScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { TabBar } from './TabBar';
import { useArrival } from './useArrival';
import { useReadOnVisit } from './useReadOnVisit';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function MainTabs(): ReactNode {
	const alerts = useAlerts();
	useFollowChair(useIsForeground());
	useArrival(alerts);
	useReadOnVisit(alerts);
	const isFocused = useIsFocused();
	return (
		<>
			{isFocused && <UnfinishedGroup />}
			<Tabs.Navigator
				screenOptions={{ headerShown: false }}
				tabBar={(props) => <TabBar {...props} unreadAlerts={alerts.unreadCount} />}
			>
				<Tabs.Screen name="Home" component={MyElectionsScreen} />
				<Tabs.Screen name="Groups" component={MyGroupsScreen} />
				<Tabs.Screen name="Alerts" component={AlertsScreen} />
				<Tabs.Screen name="Profile" component={ProfileScreen} />
			</Tabs.Navigator>
		</>
	);
}
