import { TIMING, type SignIn } from '@quorate/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { failedWith } from '../session/failure';
import { useServices } from '../session/services';

/** Answers with the time, on the server's clock, from which another code may be asked for. */
export function useRequestCode(): UseMutationResult<number, Error, string> {
	const { connection } = useServices();
	return useMutation({
		async mutationFn(phone: string) {
			try {
				await connection.send({ method: 'post', url: '/auth/phone', data: { phone } });
				return connection.now() + TIMING.resendGapMs;
			} catch (error) {
				// The code sent a moment ago is still good, so the way on is the same.
				if (failedWith(error, 'resend_too_soon')) return connection.now() + error.retryAfterMs;
				throw error;
			}
		},
	});
}

export function useVerifyCode(phone: string): UseMutationResult<void, Error, string> {
	const { connection, session } = useServices();
	return useMutation({
		async mutationFn(code: string) {
			const { data } = await connection.send<SignIn>({
				method: 'post',
				url: '/auth/verify',
				data: { phone, code },
			});
			await session.begin(data);
		},
	});
}
