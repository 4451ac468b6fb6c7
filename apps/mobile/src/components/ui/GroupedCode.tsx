import { codeHalves } from '@quorate/core';
import type { ReactNode } from 'react';
import { useLook } from '../../theme/useLook';
import { AppText, MONOSPACE } from './AppText';

export const groupedCode = (code: string): string => codeHalves(code).join(' ');

/** Spaced out, so that a screen reader gives the characters and not a made-up word. */
export const spelledOut = (code: string): string => [...code].join(' ');

export function GroupedCode({ code }: { readonly code: string }): ReactNode {
	const { tw } = useLook();
	return (
		<AppText
			role="img"
			aria-label={spelledOut(code)}
			bold
			centered
			style={[tw`text-[28px] leading-10`, MONOSPACE, { letterSpacing: 2 }]}
		>
			{groupedCode(code)}
		</AppText>
	);
}
