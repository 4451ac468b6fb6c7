import type { Election } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Callout } from '../../components/ui/Callout';
import { Menu } from '../../components/ui/Menu';
import { useLook } from '../../theme/useLook';
import type { ElectionFormState } from './useElectionForm';

interface Props {
	readonly saved: Election;
	readonly form: ElectionFormState;
}

/** Asks what to do with a form whose election the server holds in another version. */
export function ConflictNotice({ saved, form }: Props): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const isDraft = saved.status === 'draft';

	function cause(): 'changed' | 'earlier' | 'cancelled' | 'published' {
		if (isDraft) return form.values.replaces.length > 0 ? 'changed' : 'earlier';
		return saved.status === 'cancelled' ? 'cancelled' : 'published';
	}

	return (
		<View style={tw`gap-2`}>
			<Callout
				tone="error"
				title={t('editor.conflict.title')}
				text={t(`editor.conflict.${cause()}`, { title: saved.title })}
			/>
			<Menu
				items={[
					{ icon: 'copy', label: t('editor.conflict.keepBoth'), onPress: form.saveSeparately },
					isDraft && {
						icon: 'pen',
						label: t('editor.conflict.replace'),
						onPress: () => form.saveOver(saved),
					},
					{
						icon: 'trash',
						destructive: true,
						label: t('editor.conflict.discard'),
						onPress: () => form.sending.leaveFor(saved),
					},
				]}
			/>
		</View>
	);
}
