import { id } from './fields';

/** Added to the body of a create. Sent again with the same `clientId`, it edits what the first one made. */
export const resendable = { clientId: id.optional() };
