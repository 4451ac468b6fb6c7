import { TIMING, type SignIn } from '@quorate/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { v4 as uuid } from 'uuid';
import type { Connection } from '../session/connection';
import { failedWith } from '../session/failure';
import type { CodeStep } from '../session/schemas';
import { useServices } from '../session/services';

async function askForText(
	connection: Connection,
	phone: string,
): Promise<Pick<CodeStep, 'text' | 'resendAt'>> {
	try {
		const { status } = await connection.send({
			method: 'post',
			url: '/auth/phone',
			data: { phone },
		});
		const text = status === 202 ? 'unconfirmed' : 'sent';
		return { text, resendAt: Date.now() + TIMING.resendGapMs };
	} catch (error) {
		if (!failedWith(error, 'resend_too_soon')) throw error;
		return { text: 'earlier', resendAt: Date.now() + error.retryAfterMs };
	}
}

/** Asks for a code, and leaves what is known of it in the session's `codeStep`. */
export function useRequestCode(): UseMutationResult<CodeStep, Error, string> {
	const { connection, session } = useServices();
	return useMutation({
		async mutationFn(phone: string) {
			const before = session.codeStep.get();
			const asked = { phone, attemptId: before?.attemptId ?? uuid() };
			// The text can arrive after the app was killed while waiting for this answer.
			session.codeStep.set(before ?? { ...asked, text: 'earlier', resendAt: Date.now() });
			try {
				const step = { ...asked, ...(await askForText(connection, phone)) };
				// The person may have signed in or changed the number meanwhile.
				if (session.codeStep.get()?.attemptId === asked.attemptId) session.codeStep.set(step);
				return step;
			} catch (error) {
				if (!before) session.codeStep.set(null);
				throw error;
			}
		},
	});
}

export function useVerifyCode({
	phone,
	attemptId,
}: CodeStep): UseMutationResult<void, Error, string> {
	const { connection, session } = useServices();
	return useMutation({
		async mutationFn(code: string) {
			const { data } = await connection.send<SignIn>({
				method: 'post',
				url: '/auth/verify',
				data: { phone, code, attemptId },
			});
			if (!session.current.get()) await session.begin(data);
		},
	});
}
