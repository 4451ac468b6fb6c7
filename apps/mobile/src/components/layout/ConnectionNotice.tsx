import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useObserved } from '../../session/observable';
import { SignedInContext, useServices } from '../../session/services';
import { useLook } from '../../theme/useLook';
import { Fact } from '../ui/Fact';

export function ConnectionNotice(): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const { connection, device } = useServices();
	const { reachable } = connection;
	const isReachable = useObserved(reachable);
	const hasCache = useContext(SignedInContext) !== null;
	const isFocused = useIsFocused();
	// Said once as the connection drops, and not again on each screen.
	useEffect(() => {
		if (!isFocused || !hasCache) return undefined;
		return reachable.subscribe(() => {
			if (!reachable.get()) device.announce(t('common.offline'));
		});
	}, [device, reachable, isFocused, hasCache, t]);
	if (isReachable || !hasCache) return null;
	return (
		<View role="status" style={tw`mx-4 mt-2 items-center rounded-lg bg-warningTint px-3 py-1.5`}>
			<Fact icon="plug-circle-xmark" color="warning" text={t('common.offline')} />
		</View>
	);
}
