export * from './accounts/entities';
export * from './alerts/entities';
export * from './ballots/entities';
export * from './elections/entities';
export * from './groups/entities';
export { Installation } from './installation';
export * from './invitations/entities';
export * from './participants/entities';
export * from './rolls/entities';
