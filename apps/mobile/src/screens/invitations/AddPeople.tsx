import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { failureText } from '../../api/failure-text';
import { ActionBar } from '../../components/layout/ActionBar';
import { ScreenBody } from '../../components/layout/Screen';
import { PeopleField } from '../../components/roll/PeopleField';
import type { Roll } from '../../components/roll/WithRoll';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { Progress } from '../../components/ui/Progress';
import { failedWith } from '../../session/failure';
import type { AddingPeople } from './useAddingPeople';

interface Props {
	readonly roll: Roll;
	readonly adding: AddingPeople;
}

export function AddPeople({ roll, adding }: Props): ReactNode {
	const { t } = useTranslation();
	const { typed, reading, progress, isPending, error } = adding;
	const count = reading.people.length;
	const done = progress?.done ?? 0;
	const isDraft = roll.phase === 'draft';

	function button(withTexts: boolean): { busy: boolean; disabled: boolean; onPress: () => void } {
		const busy = isPending && progress?.withTexts === withTexts;
		const disabled = !busy && (isPending || count === 0 || !reading.isCurrent);
		return { busy, disabled, onPress: () => adding.add(withTexts) };
	}

	function status(): ReactNode {
		const soFar = t('invitations.add.soFar', { done, count });
		if (isPending) return done > 0 && <Progress label={soFar} percent={(100 * done) / count} />;
		if (!error) return null;
		const advice = failedWith(error, 'unreachable') ? ` ${t('invitations.add.safeToRepeat')}` : '';
		return (
			<Callout
				tone="error"
				title={done > 0 ? soFar : undefined}
				text={failureText(error) + advice}
			/>
		);
	}

	return (
		<>
			<ScreenBody>
				<PeopleField text={typed} onChange={adding.type} reading={reading} readOnly={isPending} />
				{isDraft && <Callout text={t('invitations.add.draft')} />}
			</ScreenBody>
			<ActionBar above={status()}>
				{isDraft ? (
					<Button grow kind="filled" label={t('invitations.add.toDraft')} {...button(false)} />
				) : (
					<>
						<Button grow label={t('invitations.add.only')} {...button(false)} />
						<Button grow kind="filled" label={t('invitations.add.andText')} {...button(true)} />
					</>
				)}
			</ActionBar>
		</>
	);
}
