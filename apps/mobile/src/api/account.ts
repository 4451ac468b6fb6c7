import { cleanText, MINUTE, SECOND, type User } from '@quorate/core';
import {
	skipToken,
	useMutation,
	useQuery,
	type QueryClient,
	type UseMutationResult,
	type UseQueryResult,
} from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import type { Photo } from '../device/camera';
import type { ApiClient } from '../session/api-client';
import { failedWith } from '../session/failure';
import { IN_MEMORY_ONLY, replaceCached } from '../session/query-cache';
import { useServices, useSignedIn } from '../session/services';

const PATH = '/me';

export function useMe(): User {
	const { api, user, rememberUser } = useSignedIn();
	return useQuery({
		queryKey: [PATH],
		async queryFn() {
			const fresh = await api.get<User>(PATH);
			await rememberUser(fresh);
			return fresh;
		},
		// The session stores the user itself, without the cache's delay.
		meta: IN_MEMORY_ONLY.meta,
		initialData: user,
		initialDataUpdatedAt: 0,
		staleTime: 10 * SECOND,
	}).data;
}

/** Asks again, for when an organizer or another phone may have changed the profile. */
export function refreshMe(queryClient: QueryClient): void {
	void queryClient.invalidateQueries({ queryKey: [PATH] }, { cancelRefetch: false });
}

function useProfileChange<Change>(
	save: (api: ApiClient, change: Change) => Promise<User>,
): UseMutationResult<User, Error, Change> {
	const { api, queryClient, rememberUser } = useSignedIn();
	return useMutation({
		mutationFn: (change: Change) => save(api, change),
		async onSuccess(user) {
			await replaceCached(queryClient, PATH, user);
			await rememberUser(user);
		},
		// It may have been saved all the same.
		onError: () => refreshMe(queryClient),
	});
}

async function rename(api: ApiClient, displayName: string): Promise<User> {
	try {
		return await api.patch<User>(PATH, { displayName });
	} catch (error) {
		if (!failedWith(error, 'unreachable')) throw error;
		const { data } = await api.send<User>({ url: PATH, timeout: 4 * SECOND });
		if (data.displayName !== cleanText(displayName)) throw error;
		return data;
	}
}

async function uploadSelfie(api: ApiClient, photo: Photo): Promise<User> {
	const data: { append(name: string, part: unknown): void } = new FormData();
	data.append('selfie', photo.formPart);
	const headers = { 'Content-Type': 'multipart/form-data' };
	return (
		await api.send<User>({ method: 'post', url: `${PATH}/selfie`, data, headers, timeout: MINUTE })
	).data;
}

export const useRename = (): UseMutationResult<User, Error, string> => useProfileChange(rename);

export const useUploadSelfie = (): UseMutationResult<User, Error, Photo> =>
	useProfileChange(uploadSelfie);

/** A selfie as a data URI. Fetched here because it needs the token, and must stay out of image caches. */
export function useSelfie(url: string | null): UseQueryResult<string> {
	const { api } = useSignedIn();
	async function download(path: string): Promise<string> {
		const { data } = await api.send<ArrayBuffer>({ url: path, responseType: 'arraybuffer' });
		return `data:image/jpeg;base64,${fromByteArray(new Uint8Array(data))}`;
	}
	return useQuery({
		...IN_MEMORY_ONLY,
		queryKey: [url],
		queryFn: url ? () => download(url) : skipToken,
		staleTime: Infinity,
	});
}

/** Clears the phone first, so that neither a bad connection nor a killed app leaves anything on it. */
export function useSignOut(): UseMutationResult<unknown, Error, void> {
	const { api } = useSignedIn();
	const { session } = useServices();
	return useMutation({
		mutationFn: () => session.end().finally(() => api.post('/auth/sign-out')),
	});
}

export function useDeleteAccount(): UseMutationResult<unknown, Error, void> {
	const { api, queryClient } = useSignedIn();
	const { session } = useServices();
	return useMutation({
		mutationFn: () => api.delete(PATH),
		onSuccess: () => session.end('deleted'),
		onError(error) {
			if (failedWith(error, 'signed_out')) session.explainExpiry('notDeleted');
			// If only the reply was lost, any request learns that the account is gone.
			if (failedWith(error, 'unreachable')) refreshMe(queryClient);
		},
	});
}
