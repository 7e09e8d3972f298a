/** A failure that only the command line reports, such as a bad setting. Its message is English. */
export class CommandError extends Error {}
