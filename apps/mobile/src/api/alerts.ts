import { SECOND, type Alert, type AlertPage } from '@quorate/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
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

/** Marks one alert read, or without an id all of them. */
export function useMarkRead(): UseMutationResult<unknown, Error, string | undefined> {
	const { api, queryClient } = useSignedIn();
	return useMutation({
		mutationFn: (id?: string) => api.post(id ? `${PATH}/${id}/read` : `${PATH}/read`, {}),
		onSettled: () => queryClient.invalidateQueries({ queryKey: [PATH] }),
	});
}

export const useMarkAlertRead = (): ((id: string) => void) => useMarkRead().mutate;
