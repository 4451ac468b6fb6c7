import { codeHalves, hasEnded, type Election } from '@quorate/core';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { ElectionScreen } from '../../components/election/ElectionScreen';
import { ScreenBody } from '../../components/layout/Screen';
import { AppText, Heading, MONOSPACE } from '../../components/ui/AppText';
import { spelledOut } from '../../components/ui/GroupedCode';
import { useStanding } from '../../hooks/useStanding';
import { turnoutText } from '../../i18n/turnout-text';
import { useStack, type ScreenProps } from '../../routes';
import { useLook } from '../../theme/useLook';

function RoomCode({ election }: { readonly election: Election }): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const navigation = useStack();
	const { width, height } = useWindowDimensions();
	const fontSize = Math.min(width / 3, height / 5);
	const { id: electionId, title, inviteLink, turnout } = election;
	const code = election.inviteCode ?? '';
	const isOver = hasEnded(useStanding(election).status);

	useEffect(() => {
		if (isOver) navigation.replace('Results', { electionId });
	}, [navigation, electionId, isOver]);

	return (
		<ScreenBody contentContainerStyle={tw`justify-center`}>
			<Heading centered>{title}</Heading>
			<AppText centered color="muted">
				{t('overview.roomSteps')}
			</AppText>
			<AppText
				testID="room-code"
				role="img"
				aria-label={spelledOut(code)}
				allowFontScaling={false}
				bold
				centered
				style={[MONOSPACE, { fontSize, lineHeight: fontSize * 1.15 }]}
			>
				{codeHalves(code).join('\n')}
			</AppText>
			<AppText centered color="muted">
				{inviteLink}
			</AppText>
			<AppText size="section" bold centered color="primary">
				{turnoutText(turnout)}
			</AppText>
		</ScreenBody>
	);
}

/** The invite code as large as the screen allows, to hold up or to project. It gives way to the result. */
export function RoomCodeScreen({ route }: ScreenProps<'RoomCode'>): ReactNode {
	const { t } = useTranslation();
	return (
		<ElectionScreen title={t('overview.inviteCode')} electionId={route.params.electionId}>
			{(election) => <RoomCode election={election} />}
		</ElectionScreen>
	);
}
