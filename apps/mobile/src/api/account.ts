import { MINUTE, SECOND, type User } from '@quorate/core';
import {
	skipToken,
	useMutation,
	useQuery,
	type UseMutationResult,
	type UseQueryResult,
} from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import type { Photo } from '../device/camera';
import type { ApiClient } from '../session/api-client';
import { IN_MEMORY_ONLY } from '../session/query-cache';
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

export interface ProfileChange {
	readonly displayName: string;
	readonly photo?: Photo;
}

async function changeProfile(api: ApiClient, { displayName, photo }: ProfileChange): Promise<User> {
	// The name goes first, so that nobody who can join an election is still called "Member".
	const named = await api.patch<User>(PATH, { displayName });
	if (!photo) return named;
	const data: { append(name: string, part: unknown): void } = new FormData();
	data.append('selfie', photo.formPart);
	const headers = { 'Content-Type': 'multipart/form-data' };
	return (
		await api.send<User>({ method: 'post', url: `${PATH}/selfie`, data, headers, timeout: MINUTE })
	).data;
}

export function useChangeProfile(): UseMutationResult<User, Error, ProfileChange> {
	const { api, queryClient, rememberUser } = useSignedIn();
	return useMutation({
		mutationFn: (change: ProfileChange) => changeProfile(api, change),
		async onSuccess(user) {
			await queryClient.cancelQueries({ queryKey: [PATH] });
			queryClient.setQueryData([PATH], user);
			await rememberUser(user);
		},
	});
}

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

/** Leaves this phone signed out even when the server cannot be told. */
export function useSignOut(): UseMutationResult<unknown, Error, void> {
	const { api } = useSignedIn();
	const { session } = useServices();
	return useMutation({
		mutationFn: () => api.send({ method: 'post', url: '/auth/sign-out', timeout: 4 * SECOND }),
		onSettled: () => session.end(),
	});
}

export function useDeleteAccount(): UseMutationResult<unknown, Error, void> {
	const { api } = useSignedIn();
	const { session } = useServices();
	return useMutation({
		mutationFn: () => api.send({ method: 'delete', url: PATH }),
		onSuccess: () => session.end(),
	});
}
