import { SECOND, type Alert, type AlertPage } from '@quorate/core';
import { useMutation } from '@tanstack/react-query';
import { useSignedIn } from '../session/services';
import { usePaged, type Paged } from './paged';

const PATH = '/alerts';

export interface Alerts extends Paged<Alert, AlertPage> {
	readonly unreadCount: number;
}

export function useAlerts(): Alerts {
	const { items, query } = usePaged<Alert, AlertPage>(PATH, {}, { refetchInterval: 30 * SECOND });
	return { items, query, unreadCount: query.data?.pages[0]?.unreadCount ?? 0 };
}

export function useMarkAlertRead(): (id: string) => void {
	const { api, queryClient } = useSignedIn();
	return useMutation({
		mutationFn: (id: string) => api.post(`${PATH}/${id}/read`),
		onSuccess: () => queryClient.invalidateQueries({ queryKey: [PATH] }),
	}).mutate;
}
