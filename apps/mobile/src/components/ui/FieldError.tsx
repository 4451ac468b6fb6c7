import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Fact } from './Fact';

export function FieldError({ message }: { readonly message: string | undefined }): ReactNode {
	useAnnouncement(message);
	if (!message) return null;
	return (
		<View role="alert">
			<Fact icon="circle-exclamation" color="error" text={message} />
		</View>
	);
}
