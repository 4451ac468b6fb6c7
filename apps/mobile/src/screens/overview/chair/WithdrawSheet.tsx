import { LIMITS, WithdrawalSchema } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChairAction } from '../../../api/elections/chair';
import { AppText } from '../../../components/ui/AppText';
import { WrappingField } from '../../../components/ui/WrappingField';
import { useCheckedForm } from '../../../hooks/useCheckedForm';
import { ChairSheet, type ChairSheetProps } from './ChairSheet';

export function WithdrawSheet(props: ChairSheetProps & { readonly onDone: () => void }): ReactNode {
	const { t } = useTranslation();
	const { id, resultVisibility, withdrawal } = props.election;
	const request = useChairAction(id, 'withdraw');
	const form = useCheckedForm(WithdrawalSchema, { reason: '' }, request.mutate);
	return (
		<ChairSheet
			{...props}
			destructive
			until="open"
			title={t('chair.withdraw.title')}
			confirmLabel={t('chair.withdraw.confirm')}
			dismissLabel={t('chair.keepOpen')}
			request={request}
			onConfirm={() => form.handleSubmit()}
			isDone={withdrawal !== null}
		>
			<WrappingField
				label={t('chair.withdraw.reason')}
				hint={t('chair.withdraw.reasonHint')}
				limit={LIMITS.withdrawalReason.max}
				{...form.text('reason')}
			/>
			<AppText>{t(`chair.withdraw.text.${resultVisibility}`)}</AppText>
		</ChairSheet>
	);
}
