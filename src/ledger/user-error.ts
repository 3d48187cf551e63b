/** A refusal that the user can act on. Its message is written for them and shown as it is. */
export class UserError extends Error {
  override readonly name: string = 'UserError';
}
