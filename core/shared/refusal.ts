/**
 * A rule turned the user's request down. The app shows the string `refusals.<code>` filled in
 * from `details`; `message` is for logs and the command line.
 */
export class Refusal extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly details: Record<string, string | number> = {},
  ) {
    super(message);
    this.name = 'Refusal';
  }
}
