import { trigger } from 'react-native-haptic-feedback';

const EFFECTS = {
	tick: 'selection',
	success: 'notificationSuccess',
	refusal: 'notificationWarning',
} as const;

export function haptic(kind: keyof typeof EFFECTS): void {
	trigger(EFFECTS[kind]);
}
