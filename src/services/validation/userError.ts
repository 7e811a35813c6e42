/** A rejected input or request. Its message is written for the user and is shown unchanged. */
export class UserError extends Error {}
