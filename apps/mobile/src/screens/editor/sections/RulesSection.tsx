import { SHARE_BASES, shareNeeded, SHARES_NEEDED, takesShare } from '@quorate/core';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Caption } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { ChipChoice } from '../../../components/ui/ChipChoice';
import { Icon } from '../../../components/ui/Icon';
import { Tappable } from '../../../components/ui/Tappable';
import { TextField } from '../../../components/ui/TextField';
import { useLook } from '../../../theme/useLook';
import { QUORUM_KINDS } from '../values/form-values';
import { FormSection } from './FormSection';
import type { SectionProps } from './section-props';

type Props = SectionProps<
	'type' | 'needed' | 'base' | 'quorumKind' | 'quorumSize' | 'knowsEligible'
> & {
	readonly isMotion: boolean;
	readonly sentence: string;
};

function ShareFields({ type, isMotion, needed, base, knowsEligible, change }: Props): ReactNode {
	const { t } = useTranslation();
	const share = shareNeeded(needed, isMotion);
	// Only single choice has abstentions, which are all that sets ballots apart from votes.
	const isOffered = { votes: true, ballots: type === 'single', eligible: knowsEligible };
	const bases = SHARE_BASES.filter((value) => isOffered[value] || value === base);
	return (
		<>
			<ChipChoice
				label={t(isMotion ? 'editor.neededToCarry' : 'editor.neededToWin')}
				chips={SHARES_NEEDED.filter((value) => !isMotion || value !== 'most').map((value) => ({
					label: t(`editor.share.${value}`),
					checked: value === share,
					onPress: () => change({ needed: value }),
				}))}
			/>
			{share !== 'most' && bases.length > 1 && (
				<ChipChoice
					label={t('editor.countedOutOf')}
					hint={t(`editor.baseHint.${base}`)}
					chips={bases.map((value) => ({
						label: t(`editor.base.${value}`),
						checked: value === base,
						onPress: () => change({ base: value }),
					}))}
				/>
			)}
		</>
	);
}

function QuorumFields({ quorumKind, quorumSize, knowsEligible, errors, change }: Props): ReactNode {
	const { t } = useTranslation();
	const kinds = QUORUM_KINDS.filter(
		(kind) => knowsEligible || kind === 'none' || kind === 'ballots',
	);
	return (
		<>
			<ChipChoice
				label={t('editor.quorum')}
				hint={knowsEligible ? undefined : t('editor.sharesNeedList')}
				chips={kinds.map((value) => ({
					label: t(`editor.quorumKind.${value}`),
					checked: value === quorumKind,
					onPress: () => change({ quorumKind: value }),
				}))}
			/>
			{(quorumKind === 'ballots' || quorumKind === 'percent') && (
				<TextField
					autoFocus={quorumSize === ''}
					inputMode="numeric"
					enterKeyHint="done"
					label={t(`editor.quorumSize.${quorumKind}`)}
					hint={t('editor.quorumHint')}
					value={quorumSize}
					onChangeText={(text) => change({ quorumSize: text })}
					error={errors.rules}
				/>
			)}
		</>
	);
}

/** What it takes to pass, folded under the sentence that voters will read. */
export const RulesSection = memo(function RulesSection(props: Props): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const [isUnfolded, setUnfolded] = useState(false);
	if (props.errors.rules && !isUnfolded) setUnfolded(true);
	return (
		<FormSection title={t('editor.rules')}>
			<Card style={tw`gap-0 p-0`}>
				<Tappable
					aria-expanded={isUnfolded}
					onPress={() => setUnfolded(!isUnfolded)}
					style={tw`flex-row items-center gap-4 rounded-xl p-4`}
				>
					<View style={tw`flex-1`}>
						<AppText bold>{props.sentence}</AppText>
						<Caption>
							{t(takesShare(props.type) ? 'editor.changeRules' : 'editor.changeQuorum')}
						</Caption>
					</View>
					<View style={tw`w-6 items-center`}>
						<Icon name={isUnfolded ? 'chevron-up' : 'chevron-down'} color="primary" />
					</View>
				</Tappable>
				{isUnfolded && (
					<View ref={props.anchor('rules')} style={tw`gap-4 border-t border-line p-4`}>
						{takesShare(props.type) && <ShareFields {...props} />}
						<QuorumFields {...props} />
					</View>
				)}
			</Card>
		</FormSection>
	);
});
