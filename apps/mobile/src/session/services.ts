import { createContext, useContext, type Context } from 'react';
import type { Device } from '../device/device';
import type { Connection } from './connection';
import type { Session, SignedIn } from './session';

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
