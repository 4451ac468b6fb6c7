import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { restoreSentBallots } from './sent-ballots';
import { SignedInContext } from './services';
import type { SignedIn } from './session';
import { persistOptions } from './stored-cache';

function OnceRestored({ children }: PropsWithChildren): ReactNode {
	return useIsRestoring() ? null : children;
}

export function SignedInProvider({
	signedIn,
	children,
}: PropsWithChildren<{ readonly signedIn: SignedIn }>): ReactNode {
	const options = useMemo(() => persistOptions(signedIn.storage), [signedIn]);
	const restoreBallots = (): Promise<void> => restoreSentBallots(signedIn).catch(() => undefined);
	return (
		<SignedInContext value={signedIn}>
			<PersistQueryClientProvider
				client={signedIn.queryClient}
				persistOptions={options}
				onSuccess={restoreBallots}
				onError={restoreBallots}
			>
				<OnceRestored>{children}</OnceRestored>
			</PersistQueryClientProvider>
		</SignedInContext>
	);
}
