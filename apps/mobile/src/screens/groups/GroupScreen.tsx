import type { ReactNode } from 'react';
import { useGroup } from '../../api/groups';
import { PendingContent } from '../../components/layout/PendingContent';
import { Screen, ScreenBody } from '../../components/layout/Screen';
import type { ScreenProps } from '../../routes';

export function GroupScreen({ route }: ScreenProps<'Group'>): ReactNode {
	const query = useGroup(route.params.groupId);
	return (
		<Screen title={query.data?.name}>
			<ScreenBody>{!query.data && <PendingContent query={query} shape="page" />}</ScreenBody>
		</Screen>
	);
}
