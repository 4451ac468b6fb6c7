import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChairAction } from '../../../api/elections/chair';
import { ScheduleSentence } from '../../../components/election/ScheduleSentence';
import { Fact } from '../../../components/ui/Fact';
import { useFlash } from '../../../hooks/useFlash';
import { useStanding } from '../../../hooks/useStanding';
import { ChairSheet, type ChairSheetProps } from './ChairSheet';

export function OpenNowSheet(props: ChairSheetProps): ReactNode {
	const { t } = useTranslation();
	const flash = useFlash();
	const { id, createdAt, closesAt } = props.election;
	const { status } = useStanding(props.election);
	const request = useChairAction(id, 'schedule');
	return (
		<ChairSheet
			{...props}
			until="scheduled"
			title={t('chair.openNow.title')}
			confirmLabel={t('chair.openNow.confirm')}
			dismissLabel={t('publish.notYet')}
			request={request}
			// Any past time means now, and this one is past whatever the phone's clock says.
			onConfirm={() => request.mutate({ opensAt: createdAt })}
			isDone={status === 'open'}
			onDone={() => flash(t('chair.openNow.done'))}
		>
			<ScheduleSentence large scheduleAt={(now) => ({ opensAt: now, closesAt })} />
			<Fact large icon="gavel" text={t('chair.openNow.text')} />
		</ChairSheet>
	);
}
