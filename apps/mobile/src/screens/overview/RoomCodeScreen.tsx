import { codeHalves } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { AppText, Heading, MONOSPACE } from '../../components/AppText';
import { ElectionScreen } from '../../components/ElectionScreen';
import { spelledOut } from '../../components/GroupedCode';
import { ScreenBody } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { useLook } from '../../theme/useLook';

/** The invite code as large as the screen allows, to hold up or to project. */
export function RoomCodeScreen({ route }: ScreenProps<'RoomCode'>): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const { width, height } = useWindowDimensions();
	const fontSize = Math.min(width / 3, height / 5);
	return (
		<ElectionScreen title={t('overview.inviteCode')} electionId={route.params.electionId}>
			{({ title, inviteCode, inviteLink, turnout }) => (
				<ScreenBody contentContainerStyle={tw`justify-center`}>
					<Heading centered>{title}</Heading>
					<AppText centered color="muted">
						{t('overview.roomSteps')}
					</AppText>
					<AppText
						testID="room-code"
						role="img"
						aria-label={spelledOut(inviteCode ?? '')}
						allowFontScaling={false}
						bold
						centered
						style={[MONOSPACE, { fontSize, lineHeight: fontSize * 1.15 }]}
					>
						{codeHalves(inviteCode ?? '').join('\n')}
					</AppText>
					<AppText centered color="muted">
						{inviteLink}
					</AppText>
					<AppText size="section" bold centered color="primary">
						{t('summary.turnout', { ...turnout })}
					</AppText>
				</ScreenBody>
			)}
		</ElectionScreen>
	);
}
