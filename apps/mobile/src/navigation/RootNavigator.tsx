import { hasSelfie } from '@quorate/core';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { useMemo, useState, useSyncExternalStore, type ReactNode } from 'react';
import { createQueryClient } from '../api/query-cache';
import { FlashProvider } from '../providers/FlashProvider';
import { useServices } from '../providers/services';
import { SignedInProvider } from '../providers/SignedInProvider';
import { BallotPreviewScreen } from '../screens/ballot/BallotPreviewScreen';
import { CastBallotScreen } from '../screens/ballot/CastBallotScreen';
import { ReceiptScreen } from '../screens/ballot/ReceiptScreen';
import { ElectionEditorScreen } from '../screens/editor/ElectionEditorScreen';
import { InviteScreen } from '../screens/invite/InviteScreen';
import { JoinElectionScreen } from '../screens/join/JoinElectionScreen';
import { OutcomeScreen } from '../screens/outcome/OutcomeScreen';
import { ElectionOverviewScreen } from '../screens/overview/ElectionOverviewScreen';
import { RoomCodeScreen } from '../screens/overview/RoomCodeScreen';
import { PeopleScreen } from '../screens/people/PeopleScreen';
import { SelfieScreen } from '../screens/selfie/SelfieScreen';
import { CodeScreen } from '../screens/sign-in/CodeScreen';
import { PhoneScreen } from '../screens/sign-in/PhoneScreen';
import type { SignedIn } from '../session/session';
import { useLook } from '../theme/useLook';
import { linkingFor } from './linking';
import { MainTabs } from './MainTabs';
import type { StackRoutes } from './routes';

const Stack = createNativeStackNavigator<StackRoutes>();
const SCREEN_OPTIONS = { headerShown: false };

function VisitorScreens(): ReactNode {
	const [queryClient] = useState(createQueryClient);
	return (
		<QueryClientProvider client={queryClient}>
			<Stack.Navigator screenOptions={SCREEN_OPTIONS}>
				<Stack.Screen name="Phone" component={PhoneScreen} />
				<Stack.Screen name="Code" component={CodeScreen} />
			</Stack.Navigator>
		</QueryClientProvider>
	);
}

function MemberScreens({ signedIn }: { readonly signedIn: SignedIn }): ReactNode {
	const needsSelfie = signedIn.isNew && !hasSelfie(signedIn.user.identityStatus);
	return (
		<SignedInProvider signedIn={signedIn}>
			<Stack.Navigator
				initialRouteName={needsSelfie ? 'Selfie' : 'Tabs'}
				screenOptions={SCREEN_OPTIONS}
			>
				<Stack.Screen name="Tabs" component={MainTabs} />
				<Stack.Screen name="Selfie" component={SelfieScreen} />
				<Stack.Screen name="Editor" component={ElectionEditorScreen} />
				<Stack.Screen name="BallotPreview" component={BallotPreviewScreen} />
				<Stack.Screen name="Overview" component={ElectionOverviewScreen} />
				<Stack.Screen name="RoomCode" component={RoomCodeScreen} />
				<Stack.Screen name="People" component={PeopleScreen} />
				<Stack.Screen name="Invite" component={InviteScreen} />
				<Stack.Screen name="Join" component={JoinElectionScreen} />
				<Stack.Screen name="CastBallot" component={CastBallotScreen} />
				<Stack.Screen name="Receipt" component={ReceiptScreen} />
				<Stack.Screen name="Outcome" component={OutcomeScreen} />
			</Stack.Navigator>
		</SignedInProvider>
	);
}

export function RootNavigator(): ReactNode {
	const { session } = useServices();
	const look = useLook();
	const signedIn = useSyncExternalStore(session.current.subscribe, session.current.get);
	const linking = useMemo(() => linkingFor(session), [session]);
	if (signedIn === undefined) return null;

	return (
		<NavigationContainer
			theme={look.navigation}
			linking={linking}
			documentTitle={{ enabled: false }}
		>
			<FlashProvider key={signedIn?.user.id}>
				{signedIn ? <MemberScreens signedIn={signedIn} /> : <VisitorScreens />}
			</FlashProvider>
		</NavigationContainer>
	);
}
