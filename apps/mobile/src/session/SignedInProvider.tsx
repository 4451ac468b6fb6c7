import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { persistOptions } from './query-cache';
import { SignedInContext } from './services';
import type { SignedIn } from './session';

function OnceRestored({ children }: PropsWithChildren): ReactNode {
	return useIsRestoring() ? null : children;
}

export function SignedInProvider({
	signedIn,
	children,
}: PropsWithChildren<{ readonly signedIn: SignedIn }>): ReactNode {
	const options = useMemo(() => persistOptions(signedIn.storage), [signedIn]);
	return (
		<SignedInContext value={signedIn}>
			<PersistQueryClientProvider client={signedIn.queryClient} persistOptions={options}>
				<OnceRestored>{children}</OnceRestored>
			</PersistQueryClientProvider>
		</SignedInContext>
	);
}
