import { createContext, useContext, type Context } from 'react';
import type { Connection } from '../api/connection';
import type { Device } from '../device/device';
import type { Session, SignedIn } from '../session/session';

export interface Services {
	readonly device: Device;
	readonly connection: Connection;
	readonly session: Session;
}

export const ServicesContext = createContext<Services | null>(null);
export const SignedInContext = createContext<SignedIn | null>(null);

export function useProvided<T>(context: Context<T | null>): T {
	const value = useContext(context);
	if (!value) throw new Error('This component is outside its provider.');
	return value;
}

export const useServices = (): Services => useProvided(ServicesContext);
export const useSignedIn = (): SignedIn => useProvided(SignedInContext);
