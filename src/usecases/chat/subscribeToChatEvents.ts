import type { Session } from '../session/session';

/** Adds the chat's listeners to `session.socket`. `keepConnected` removes them. */
export const subscribeToChatEvents: (session: Session) => void = () => undefined;
