import type { ListProblem } from '@quorate/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { inSentence } from '../../i18n/name-text';
import { useLook } from '../../theme/useLook';
import { ConfirmSheet } from '../layout/ConfirmSheet';
import { Caption } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { TextField } from '../ui/TextField';

const SHOWN = { atFirst: 3, more: 20, characters: 120 };

function excerpt(text: string): string {
	const line = text.replace(/[\t;|]+/g, ' · ');
	return line.length > SHOWN.characters ? `${line.slice(0, SHOWN.characters)}…` : line;
}

interface Props {
	readonly problems: readonly ListProblem[];
	readonly disabled: boolean;
	readonly onFix: (problem: ListProblem, fixed: string) => void;
}

/** The lines that gave no person. They are skipped unless they are fixed. */
export function ProblemLines({ problems, disabled, onFix }: Props): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const [shown, setShown] = useState(SHOWN.atFirst);
	const [fixing, setFixing] = useState<{ problem: ListProblem; typed: string } | null>(null);
	const causeOf = ({ name, reason }: ListProblem): string =>
		(name ? `${inSentence(name)}: ` : '') + t(`problem.${reason}`);
	if (problems.length === 0) return null;
	if (problems[0]?.reason === 'listLong') {
		return <Callout tone="error" text={t('problem.listLong')} />;
	}
	return (
		<Card style={tw`gap-0 overflow-hidden p-0`}>
			<View style={tw`bg-warningTint px-4 py-3`}>
				<Fact
					large
					bold
					icon="triangle-exclamation"
					color="warning"
					text={t('people.skipping', { count: problems.length })}
				/>
			</View>
			{problems.slice(0, shown).map((problem, index) => (
				<View
					key={index}
					style={tw`flex-row items-center gap-1 border-t border-line py-2.5 pl-4 pr-1`}
				>
					<View style={tw`flex-1`}>
						<Caption color="ink">
							<Caption bold color="ink">
								{t('people.line', { line: problem.line })}
							</Caption>
							{`  ${excerpt(problem.text)}`}
						</Caption>
						<Caption>{causeOf(problem)}</Caption>
					</View>
					<Button
						kind="plain"
						label={t('people.fix')}
						fullLabel={t('people.fixLine', { line: problem.line })}
						disabled={disabled}
						onPress={() => setFixing({ problem, typed: problem.text })}
					/>
				</View>
			))}
			{problems.length > shown && (
				<View style={tw`border-t border-line`}>
					<Button
						kind="plain"
						label={t('common.loadMore')}
						onPress={() => setShown(shown + SHOWN.more)}
					/>
				</View>
			)}
			{fixing && (
				<ConfirmSheet
					title={t('people.fixLine', { line: fixing.problem.line })}
					confirmLabel={t('common.save')}
					onDismiss={() => setFixing(null)}
					onConfirm={() => {
						onFix(fixing.problem, fixing.typed);
						setFixing(null);
					}}
				>
					<TextField
						multiline
						label={t('people.fixField')}
						hint={causeOf(fixing.problem)}
						value={fixing.typed}
						onChangeText={(typed) => setFixing({ ...fixing, typed })}
						autoCorrect={false}
						style={tw`max-h-36 min-h-24`}
					/>
				</ConfirmSheet>
			)}
		</Card>
	);
}
