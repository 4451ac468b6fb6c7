import type { BallotContent, Election, HomeTab } from '@quorate/core';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
	NativeStackNavigationProp,
	NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabRoutes = {
	Home: { tab: HomeTab } | undefined;
	Groups: undefined;
	Alerts: undefined;
	Profile: undefined;
};

type OfElection = { electionId: string };
type OfGroup = { groupId: string };
export type OfRoll = OfElection | OfGroup;
export type InviteTab = 'share' | 'add' | 'list';

/** The phone keeps unsaved input under each name. */
export type ElectionFormName =
	'new' | `${'edit' | 'duplicate' | 'group' | 'runoff' | 'redo'}:${string}`;

export type StackRoutes = {
	Phone: undefined;
	Code: undefined;
	Selfie: undefined;
	Tabs: NavigatorScreenParams<TabRoutes> | undefined;
	/** Input kept under the form's name comes first, then the `draft` to change, then a new election's `start`. */
	Editor: { form: ElectionFormName; draft?: Election; start?: Partial<Election> } | undefined;
	BallotPreview: { content: BallotContent };
	Overview: OfElection;
	Room: OfRoll;
	NewGroup: undefined;
	Group: OfGroup;
	GroupSettings: OfGroup;
	Participants: OfRoll;
	Invitations: OfRoll & { tab?: InviteTab };
	Join: { code: string } | undefined;
	CastBallot: OfElection;
	Receipt: OfElection & { votedBefore?: boolean };
	Results: OfElection & { closedOnBallot?: boolean };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
export type TabProps<Name extends keyof TabRoutes> = BottomTabScreenProps<TabRoutes, Name>;

export const useStack = (): NativeStackNavigationProp<StackRoutes> => useNavigation();
