import { id } from './fields';

/**
 * Added to the body of a send. A repeat with the same `clientId` makes nothing new. If its content differs,
 * the server applies the change, or answers 409 `already_sent` and says what went out.
 */
export const resendable = { clientId: id.optional() };
