import {
	useNavigationContainerRef,
	type InitialState,
	type NavigationContainerProps,
	type NavigationContainerRefWithCurrent,
	type NavigationState,
} from '@react-navigation/native';
import { useRef } from 'react';
import * as v from 'valibot';
import type { StackRoutes } from '../routes';
import { useServices } from '../session/services';
import { readStored } from '../session/stored';

const RouteSchema = v.object({ name: v.string(), params: v.optional(v.looseObject({})) });

/** The open screens. Marks on a ballot are no part of a route, so they are never stored. */
const PlaceSchema = v.object({
	userId: v.string(),
	routes: v.array(
		v.object({
			...RouteSchema.entries,
			state: v.optional(v.object({ routes: v.array(RouteSchema) })),
		}),
	),
});

type Routes = v.InferOutput<typeof PlaceSchema>['routes'];

function routesOf({ routes }: NavigationState): Routes {
	return routes.map(({ name, params, state: tabs }) => {
		const tab = tabs?.routes[tabs.index ?? 0];
		return tab
			? { name, state: { routes: [{ name: tab.name, params: { ...tab.params } }] } }
			: { name, params: params && { ...params } };
	});
}

function depthOf({ index, routes }: NavigationState): number {
	// Going back from any other tab leads to Home.
	return index + Number(routes.some(({ state: tabs }) => tabs?.index));
}

type ContainerProps = Pick<
	NavigationContainerProps,
	'initialState' | 'onReady' | 'onStateChange'
> & {
	readonly ref: NavigationContainerRefWithCurrent<StackRoutes>;
};

/** Ties the navigation container to a browser's Back button and reloads. Null on a phone. */
export function useBrowserTab(userId: string | undefined): ContainerProps | null {
	const { device, session } = useServices();
	const { tab } = device;
	const ref = useNavigationContainerRef<StackRoutes>();
	const hasShown = useRef(false);
	if (!tab) return null;

	const report = (): void => {
		const state = ref.getRootState();
		if (!state) return;
		hasShown.current = true;
		const invite = session.heldInvite.get();
		tab.showScreens({
			place: JSON.stringify({ userId, routes: routesOf(state) }),
			// Until it is answered, so that "Open in browser" in a chat app takes the invitation along.
			path: invite ? `i/${invite}` : '',
			depth: depthOf(state),
			goBack: () => ref.goBack(),
		});
	};
	const place = hasShown.current ? null : readStored(PlaceSchema, tab.placeBeforeReload);
	const initialState: InitialState | undefined =
		place && place.userId === userId ? { routes: place.routes } : undefined;
	return { ref, initialState, onReady: report, onStateChange: report };
}
