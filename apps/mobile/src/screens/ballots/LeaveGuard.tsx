import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/layout/ConfirmSheet';
import { AppText } from '../../components/ui/AppText';
import { useStack } from '../../routes';

// Fewer are made again sooner than a question is read.
const ASKS_FROM_MARKS = 3;

/** Asks before the voter leaves marks behind, since they are stored nowhere. */
export function LeaveGuard({ markCount }: { readonly markCount: number }): ReactNode {
	const { t } = useTranslation();
	const navigation = useStack();
	const [leaving, setLeaving] = useState<NavigationAction | null>(null);
	usePreventRemove(markCount >= ASKS_FROM_MARKS, ({ data: { action } }) =>
		// Only the app replaces a ballot, with its receipt or its results.
		action.type === 'REPLACE' ? navigation.dispatch(action) : setLeaving(action),
	);
	return (
		leaving && (
			<ConfirmSheet
				destructive
				title={t('ballot.leaveTitle')}
				confirmLabel={t('ballot.leave')}
				dismissLabel={t('ballot.stay')}
				onConfirm={() => navigation.dispatch(leaving)}
				onDismiss={() => setLeaving(null)}
			>
				<AppText>{t('ballot.leaveText')}</AppText>
			</ConfirmSheet>
		)
	);
}
