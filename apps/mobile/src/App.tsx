import { useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppBoundary } from './components/layout/Boundaries';
import { PAPER_SETTINGS } from './components/ui/Icon';
import type { Device } from './device/device';
import './i18n/setup';
import { RootNavigator } from './navigation/RootNavigator';
import { Connection } from './session/connection';
import { ServicesContext, type Services } from './session/services';
import { Session } from './session/session';
import { watchConnection } from './session/watch-connection';
import { DARK_LOOK, LIGHT_LOOK, LookContext } from './theme/useLook';

export interface AppProps {
	readonly device: Device;
	readonly serverUrl: string;
}

export function App({ device, serverUrl }: AppProps): ReactNode {
	const look = useColorScheme() === 'dark' ? DARK_LOOK : LIGHT_LOOK;
	const services = useMemo((): Services => {
		const connection = new Connection(serverUrl);
		return { device, connection, session: new Session(device, connection) };
	}, [device, serverUrl]);

	useEffect(() => {
		void services.session.restore();
		return watchConnection(services);
	}, [services]);
	useEffect(
		() => device.tab?.watchOtherTabs(() => void services.session.followStorage()),
		[device, services],
	);

	return (
		<SafeAreaProvider style={look.tw`bg-page`}>
			<ServicesContext value={services}>
				<LookContext value={look}>
					<PaperProvider theme={look.paper} settings={PAPER_SETTINGS}>
						<AppBoundary>
							<RootNavigator />
						</AppBoundary>
					</PaperProvider>
				</LookContext>
			</ServicesContext>
		</SafeAreaProvider>
	);
}
