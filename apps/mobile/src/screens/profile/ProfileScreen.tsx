import { formatPhone, hasSelfie } from '@quorate/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { refreshMe, useMe } from '../../api/account';
import { Screen, ScreenBody } from '../../components/layout/Screen';
import { AppText, Heading } from '../../components/ui/AppText';
import { Callout } from '../../components/ui/Callout';
import { Card } from '../../components/ui/Card';
import { Menu } from '../../components/ui/Menu';
import { SelfieImage } from '../../components/ui/SelfieImage';
import { useStack } from '../../routes';
import { useSignedIn } from '../../session/services';
import { useLook } from '../../theme/useLook';
import { DeleteAccountSheet, RenameSheet, SignOutSheet } from './AccountSheets';

const SHEETS = { rename: RenameSheet, signOut: SignOutSheet, delete: DeleteAccountSheet };

export function ProfileScreen(): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const navigation = useStack();
	const { displayName, phone, selfieUrl, identityStatus } = useMe();
	const { queryClient } = useSignedIn();
	useFocusEffect(useCallback(() => refreshMe(queryClient), [queryClient]));
	const [sheet, setSheet] = useState<keyof typeof SHEETS | null>(null);
	const OpenSheet = sheet && SHEETS[sheet];
	const isReady = hasSelfie(identityStatus);

	return (
		<Screen top="banner" title={t('tabs.Profile')}>
			<ScreenBody>
				<Card>
					<View style={tw`flex-row flex-wrap items-center gap-4`}>
						<SelfieImage url={selfieUrl} label={t('selfie.yours')} size={88} />
						<View style={tw`max-w-full`}>
							<Heading>{displayName}</Heading>
							<AppText color="muted">{formatPhone(phone)}</AppText>
						</View>
					</View>
					<Callout
						tone={isReady ? 'success' : 'warning'}
						title={t(`profile.identity.${identityStatus}.title`)}
						text={t(`profile.identity.${identityStatus}.text`)}
					/>
				</Card>
				<Menu
					items={[
						{ icon: 'pen', label: t('profile.editName'), onPress: () => setSheet('rename') },
						{
							icon: 'camera',
							label: t(isReady ? 'profile.retake' : 'selfie.add'),
							onPress: () => navigation.navigate('Selfie'),
						},
					]}
				/>
				<Menu
					items={[
						{
							icon: 'right-from-bracket',
							label: t('profile.signOut'),
							onPress: () => setSheet('signOut'),
						},
						{
							icon: 'trash',
							destructive: true,
							label: t('profile.delete'),
							onPress: () => setSheet('delete'),
						},
					]}
				/>
			</ScreenBody>
			{OpenSheet && <OpenSheet onDismiss={() => setSheet(null)} />}
		</Screen>
	);
}
