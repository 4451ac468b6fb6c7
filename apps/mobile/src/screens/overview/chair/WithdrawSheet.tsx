import { check, LIMITS, WithdrawalSchema } from '@quorate/core';
import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChairAction } from '../../../api/elections/chair';
import { AppText } from '../../../components/ui/AppText';
import { TextField } from '../../../components/ui/TextField';
import { ChairSheet, type ChairSheetProps } from './ChairSheet';

export function WithdrawSheet(props: ChairSheetProps & { readonly onDone: () => void }): ReactNode {
	const { t } = useTranslation();
	const { id, resultVisibility, withdrawal } = props.election;
	const request = useChairAction(id, 'withdraw');
	const form = useFormik({
		initialValues: { reason: '' },
		validate(values) {
			const checked = check(WithdrawalSchema, values);
			return checked.ok ? {} : { reason: t(`problem.${checked.problems.reason ?? 'invalid'}`) };
		},
		onSubmit: (values) => request.mutate(values),
	});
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
			<TextField
				label={t('chair.withdraw.reason')}
				hint={t('chair.withdraw.reasonHint')}
				value={form.values.reason}
				limit={LIMITS.withdrawalReason.max}
				error={form.submitCount > 0 ? form.errors.reason : undefined}
				returnKeyType="done"
				onChangeText={form.handleChange('reason')}
			/>
			<AppText>{t(`chair.withdraw.text.${resultVisibility}`)}</AppText>
		</ChairSheet>
	);
}
