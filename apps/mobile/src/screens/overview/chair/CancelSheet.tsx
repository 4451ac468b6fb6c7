import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChairAction } from '../../../api/elections/chair';
import { AppText } from '../../../components/ui/AppText';
import { ChairSheet, type ChairSheetProps } from './ChairSheet';

export function CancelSheet(props: ChairSheetProps): ReactNode {
	const { t } = useTranslation();
	const { id, status } = props.election;
	const request = useChairAction(id, 'cancel');
	return (
		<ChairSheet
			{...props}
			destructive
			until="scheduled"
			title={t('chair.cancel.title')}
			confirmLabel={t('chair.cancel.action')}
			dismissLabel={t('chair.cancel.keep')}
			request={request}
			onConfirm={() => request.mutate()}
			isDone={status === 'cancelled'}
		>
			<AppText>{t('chair.cancel.text')}</AppText>
		</ChairSheet>
	);
}
