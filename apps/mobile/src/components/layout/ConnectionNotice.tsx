import { useContext, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SignedInContext, useServices } from '../../session/services';
import { useLook } from '../../theme/useLook';
import { Fact } from '../ui/Fact';

export function ConnectionNotice(): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const { reachable } = useServices().connection;
	const isReachable = useSyncExternalStore(reachable.subscribe, reachable.get);
	const hasCache = useContext(SignedInContext) !== null;
	if (isReachable || !hasCache) return null;
	return (
		<View
			role="status"
			aria-live="polite"
			style={tw`mx-4 mt-2 items-center rounded-lg bg-warningTint px-3 py-1.5`}
		>
			<Fact icon="plug-circle-xmark" color="warning" text={t('common.offline')} />
		</View>
	);
}
