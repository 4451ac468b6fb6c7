import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/layout/ActionBar';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import type { ScreenProps } from '../../routes';
import { MarkCount } from './MarkCount';
import { OptionBallot } from './OptionBallot';
import { useMarks } from './useMarks';

export function BallotPreviewScreen({
	navigation,
	route,
}: ScreenProps<'BallotPreview'>): ReactNode {
	const { t } = useTranslation();
	const { content } = route.params;
	const marks = useMarks(content);
	return (
		<Screen title={t('ballot.previewTitle')}>
			<OptionBallot content={content} marks={marks}>
				<Callout
					text={t(content.type === 'open' ? 'ballot.previewPeople' : 'ballot.previewOptions')}
				/>
			</OptionBallot>
			<ActionBar above={<MarkCount type={content.type} marks={marks} />}>
				<Button
					grow
					kind="filled"
					label={t('ballot.closePreview')}
					onPress={() => navigation.goBack()}
				/>
			</ActionBar>
		</Screen>
	);
}
