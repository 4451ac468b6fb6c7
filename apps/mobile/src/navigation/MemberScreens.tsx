import { hasSelfie } from '@quorate/core';
import { lazy, type ReactNode } from 'react';
import '../i18n/member-words';
import { BallotPreviewScreen } from '../screens/ballots/BallotPreviewScreen';
import { CastBallotScreen } from '../screens/ballots/CastBallotScreen';
import { ReceiptScreen } from '../screens/ballots/ReceiptScreen';
import { GroupScreen } from '../screens/groups/GroupScreen';
import { JoinElectionScreen } from '../screens/join/JoinElectionScreen';
import { ElectionOverviewScreen } from '../screens/overview/ElectionOverviewScreen';
import { VoteResultsScreen } from '../screens/results/VoteResultsScreen';
import { SelfieScreen } from '../screens/selfie/SelfieScreen';
import { useServices } from '../session/services';
import type { SignedIn } from '../session/session';
import { SignedInProvider } from '../session/SignedInProvider';
import { MainTabs } from './MainTabs';
import { Stack, STACK_PROPS } from './stack';

// A browser fetches these when they are opened, which most voters never do.
const ElectionEditorScreen = lazy(async () => ({
	default: (await import('../screens/editor/ElectionEditorScreen')).ElectionEditorScreen,
}));
const NewGroupScreen = lazy(async () => ({
	default: (await import('../screens/groups/NewGroupScreen')).NewGroupScreen,
}));
const GroupSettingsScreen = lazy(async () => ({
	default: (await import('../screens/groups/GroupSettingsScreen')).GroupSettingsScreen,
}));
const RoomScreen = lazy(async () => ({
	default: (await import('../screens/room/RoomScreen')).RoomScreen,
}));
const InvitationsScreen = lazy(async () => ({
	default: (await import('../screens/invitations/InvitationsScreen')).InvitationsScreen,
}));
const ParticipantsScreen = lazy(async () => ({
	default: (await import('../screens/participants/ParticipantsScreen')).ParticipantsScreen,
}));

export function MemberScreens({ signedIn }: { readonly signedIn: SignedIn }): ReactNode {
	const { heldInvite } = useServices().session;
	const needsSelfie = signedIn.isNew && !hasSelfie(signedIn.user.identityStatus);
	return (
		<SignedInProvider signedIn={signedIn}>
			<Stack.Navigator initialRouteName={needsSelfie ? 'Selfie' : 'Tabs'} {...STACK_PROPS}>
				<Stack.Screen name="Tabs" component={MainTabs} />
				<Stack.Screen name="Selfie" component={SelfieScreen} />
				<Stack.Screen name="Editor" component={ElectionEditorScreen} />
				<Stack.Screen name="BallotPreview" component={BallotPreviewScreen} />
				<Stack.Screen name="Overview" component={ElectionOverviewScreen} />
				<Stack.Screen name="Room" component={RoomScreen} />
				<Stack.Screen name="NewGroup" component={NewGroupScreen} />
				<Stack.Screen name="Group" component={GroupScreen} />
				<Stack.Screen name="GroupSettings" component={GroupSettingsScreen} />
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
