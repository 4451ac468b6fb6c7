import type { BallotContent } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RuleFact } from '../../components/election/RuleFact';
import { AppText, Caption, Heading } from '../../components/ui/AppText';
import { Fact } from '../../components/ui/Fact';
import { ballotInstruction } from '../../i18n/ballot-text';
import { useLook } from '../../theme/useLook';

export function BallotHeading({ content }: { readonly content: BallotContent }): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	return (
		<View style={tw`gap-2`}>
			<Heading size="title">{content.title.trim() || t('ballot.untitled')}</Heading>
			{content.description !== '' && <AppText color="muted">{content.description}</AppText>}
			<RuleFact election={content} eligible={content.turnout?.eligible} />
			{content.resultVisibility === 'live' && <Fact icon="eye" text={t('secrecy.live')} />}
			{content.type === 'open' && <Fact icon="eye" text={t('secrecy.trust')} />}
			<Heading style={tw`mt-3`}>{ballotInstruction(content)}</Heading>
			{content.type === 'ranked' && <Caption>{t('ballot.rankHint')}</Caption>}
		</View>
	);
}
