import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { lazy, useDeferredValue, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { FlashProvider } from '../components/layout/FlashProvider';
import { Mark } from '../components/ui/Mark';
import { CodeScreen } from '../screens/sign-in/CodeScreen';
import { PhoneScreen } from '../screens/sign-in/PhoneScreen';
import { useObserved } from '../session/observable';
import { createQueryClient } from '../session/query-cache';
import { useServices } from '../session/services';
import type { SignedIn } from '../session/session';
import { useLook } from '../theme/useLook';
import { Stack, STACK_PROPS } from './stack';
import { useBrowserTab } from './useBrowserTab';
import { useInviteLinks } from './useInviteLinks';

const fetchMemberScreens = (): Promise<typeof import('./MemberScreens')> =>
	import('./MemberScreens');
const MemberScreens = lazy(async () => ({ default: (await fetchMemberScreens()).MemberScreens }));

function VisitorScreens(): ReactNode {
	const { device, session } = useServices();
	const { codeStep } = session;
	const [queryClient] = useState(createQueryClient);

	// A browser uses the wait for the text to fetch what comes next.
	function fetchAhead(): void {
		fetchMemberScreens().then(
			() => device.camera.prepare?.(),
			() => {},
		);
	}

	return (
		<QueryClientProvider client={queryClient}>
			<Stack.Navigator initialRouteName={codeStep.get() ? 'Code' : 'Phone'} {...STACK_PROPS}>
				<Stack.Screen name="Phone" component={PhoneScreen} />
				<Stack.Screen
					name="Code"
					component={CodeScreen}
					listeners={{ focus: fetchAhead, beforeRemove: () => codeStep.set(null) }}
				/>
			</Stack.Navigator>
		</QueryClientProvider>
	);
}

function Screens({ signedIn }: { readonly signedIn: SignedIn | null }): ReactNode {
	const look = useLook();
	const linking = useInviteLinks();
	const inBrowser = useBrowserTab(signedIn?.user.id);
	return (
		<NavigationContainer
			key={signedIn?.user.id}
			theme={look.navigation}
			documentTitle={{ enabled: false }}
			{...(inBrowser ?? { linking })}
		>
			<FlashProvider>
				{signedIn ? <MemberScreens signedIn={signedIn} /> : <VisitorScreens />}
			</FlashProvider>
		</NavigationContainer>
	);
}

export function RootNavigator(): ReactNode {
	const { session } = useServices();
	const { tw } = useLook();
	const signedIn = useObserved(session.current);
	// The mark is drawn first, so that it stays up while a browser fetches the screens.
	const hasDrawn = useDeferredValue(true, false);
	if (hasDrawn && signedIn !== undefined) return <Screens signedIn={signedIn} />;
	return (
		<View style={tw`flex-1 items-center justify-center`}>
			<Mark size={96} color="primary" />
		</View>
	);
}
