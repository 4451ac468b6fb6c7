import { hasSelfie } from '@quorate/core';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { useMemo, useState, useSyncExternalStore, type ReactNode } from 'react';
import { FlashProvider } from '../components/layout/FlashProvider';
import type { StackRoutes } from '../routes';
import { BallotPreviewScreen } from '../screens/ballots/BallotPreviewScreen';
import { CastBallotScreen } from '../screens/ballots/CastBallotScreen';
import { ReceiptScreen } from '../screens/ballots/ReceiptScreen';
import { ElectionEditorScreen } from '../screens/editor/ElectionEditorScreen';
import { InvitationsScreen } from '../screens/invitations/InvitationsScreen';
import { JoinElectionScreen } from '../screens/join/JoinElectionScreen';
import { ElectionOverviewScreen } from '../screens/overview/ElectionOverviewScreen';
import { RoomCodeScreen } from '../screens/overview/RoomCodeScreen';
import { ParticipantsScreen } from '../screens/participants/ParticipantsScreen';
import { VoteResultsScreen } from '../screens/results/VoteResultsScreen';
import { SelfieScreen } from '../screens/selfie/SelfieScreen';
import { CodeScreen } from '../screens/sign-in/CodeScreen';
import { PhoneScreen } from '../screens/sign-in/PhoneScreen';
import { createQueryClient } from '../session/query-cache';
import { useServices } from '../session/services';
import type { SignedIn } from '../session/session';
import { SignedInProvider } from '../session/SignedInProvider';
import { useLook } from '../theme/useLook';
import { linkingFor } from './linking';
import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator<StackRoutes>();
const SCREEN_OPTIONS = { headerShown: false };

function VisitorScreens(): ReactNode {
	const { codeStep } = useServices().session;
	const [queryClient] = useState(createQueryClient);
	return (
		<QueryClientProvider client={queryClient}>
			<Stack.Navigator
				initialRouteName={codeStep.get() ? 'Code' : 'Phone'}
				screenOptions={SCREEN_OPTIONS}
			>
				<Stack.Screen name="Phone" component={PhoneScreen} />
				<Stack.Screen
					name="Code"
					component={CodeScreen}
					listeners={{ beforeRemove: () => codeStep.set(null) }}
				/>
			</Stack.Navigator>
		</QueryClientProvider>
	);
}

function MemberScreens({ signedIn }: { readonly signedIn: SignedIn }): ReactNode {
	const { heldInvite } = useServices().session;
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
				<Stack.Screen name="Participants" component={ParticipantsScreen} />
				<Stack.Screen name="Invitations" component={InvitationsScreen} />
				<Stack.Screen
					name="Join"
					component={JoinElectionScreen}
					// Accepting and going back both remove it. A restart or an expired sign-in does not.
					listeners={{ beforeRemove: () => heldInvite.set(null) }}
				/>
				<Stack.Screen name="CastBallot" component={CastBallotScreen} />
				<Stack.Screen name="Receipt" component={ReceiptScreen} />
				<Stack.Screen name="Results" component={VoteResultsScreen} />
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
