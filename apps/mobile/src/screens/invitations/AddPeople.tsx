import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { failureText } from '../../api/failure-text';
import { ActionBar } from '../../components/layout/ActionBar';
import { ScreenBody } from '../../components/layout/Screen';
import { PeopleField } from '../../components/roll/PeopleField';
import type { Roll } from '../../components/roll/WithRoll';
import { Caption } from '../../components/ui/AppText';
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
	const soFar = t('invitations.add.soFar', { done, count });
	const advice = failedWith(error, 'unreachable') ? ` ${t('invitations.add.safeToRepeat')}` : '';
	const isDraft = roll.phase === 'draft';
	const body = useRef<ScrollView>(null);

	useEffect(() => {
		if (error) body.current?.scrollTo({ y: 0, animated: false });
	}, [error]);

	function button(withTexts: boolean): { busy: boolean; disabled: boolean; onPress: () => void } {
		const busy = isPending && progress?.withTexts === withTexts;
		const disabled = !busy && (isPending || count === 0 || !reading.isCurrent);
		return { busy, disabled, onPress: () => adding.add(withTexts) };
	}

	// The people themselves may be scrolled out of sight.
	function status(): ReactNode {
		if (isPending && done > 0) return <Progress label={soFar} percent={(100 * done) / count} />;
		if (count === 0 || reading.percent !== null) return null;
		const skipped = reading.problems.length;
		const key = skipped > 0 ? 'readySkipping' : 'ready';
		return <Caption centered>{t(`invitations.add.${key}`, { count, skipped })}</Caption>;
	}

	return (
		<>
			<ScreenBody ref={body}>
				{Boolean(error) && (
					<Callout
						tone="error"
						title={done > 0 ? soFar : undefined}
						text={failureText(error) + advice}
					/>
				)}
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
