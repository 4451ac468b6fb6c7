import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { PropsWithChildren, ReactElement } from 'react';
import { ScreenBoundary } from '../components/layout/Boundaries';
import type { StackRoutes } from '../routes';

export const Stack = createNativeStackNavigator<StackRoutes>();

export const STACK_PROPS = {
	screenOptions: { headerShown: false },
	screenLayout: ({ children }: PropsWithChildren): ReactElement => (
		<ScreenBoundary>{children}</ScreenBoundary>
	),
};
