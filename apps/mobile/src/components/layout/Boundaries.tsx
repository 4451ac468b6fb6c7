import { Suspense, type PropsWithChildren, type ReactNode } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../session/services';
import { Button } from '../ui/Button';
import { EmptyState } from './EmptyState';
import { LoadingShapes } from './PendingContent';
import { Screen, ScreenBody } from './Screen';

function NotLoaded(): ReactNode {
	const { t } = useTranslation();
	const { tab } = useServices().device;
	const { resetBoundary } = useErrorBoundary();
	return (
		<EmptyState
			icon="triangle-exclamation"
			tone="error"
			title={t('failure.title')}
			text={t(tab ? 'failure.notFetched' : 'failure.unexpected')}
		>
			{/* Only a reload fetches a script again, or learns its new name after a server's upgrade. */}
			<Button label={t('common.retry')} onPress={tab?.reload ?? resetBoundary} />
		</EmptyState>
	);
}

const inScreen = (content: ReactNode): ReactNode => (
	<Screen>
		<ScreenBody>{content}</ScreenBody>
	</Screen>
);

/** Stands in for a screen whose script is on its way, did not arrive, or threw. */
export function ScreenBoundary({ children }: PropsWithChildren): ReactNode {
	return (
		<ErrorBoundary fallback={inScreen(<NotLoaded />)}>
			<Suspense fallback={inScreen(<LoadingShapes shape="page" />)}>{children}</Suspense>
		</ErrorBoundary>
	);
}

/** It has no loading state: what is showing stays until the next screens' script has arrived. */
export function AppBoundary({ children }: PropsWithChildren): ReactNode {
	return <ErrorBoundary FallbackComponent={NotLoaded}>{children}</ErrorBoundary>;
}
