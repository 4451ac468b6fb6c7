import { hasEnded, type Election } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { TYPE_ICONS } from '../../components/election/ElectionLabels';
import { RuleFact } from '../../components/election/RuleFact';
import { AppText, Heading } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Fact } from '../../components/ui/Fact';
import { ballotInstruction } from '../../i18n/ballot-text';
import { votersText } from '../../i18n/voters-text';
import { useLook } from '../../theme/useLook';

export function BallotOutline({ election }: { readonly election: Election }): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	return (
		<Card style={tw`gap-2`}>
			<Heading size="body">{t('overview.ballot')}</Heading>
			{election.type === 'open' && <AppText>{t('editor.openNote')}</AppText>}
			{election.options.map(({ id, label }) => (
				<View key={id} style={tw`flex-row gap-2`}>
					<AppText aria-hidden centered color="muted" style={tw`w-4`}>
						•
					</AppText>
					<AppText style={tw`shrink`}>{label}</AppText>
				</View>
			))}
			<Divider style={tw`my-1`} />
			<Fact icon={TYPE_ICONS[election.type]} text={`${ballotInstruction(election)}.`} />
			<RuleFact election={election} eligible={election.turnout.eligible} />
			{!hasEnded(election.status) && (
				<>
					<Fact icon="chart-simple" text={t(`overview.resultsRule.${election.resultVisibility}`)} />
					<Fact icon="users" text={votersText(election)} />
				</>
			)}
		</Card>
	);
}
