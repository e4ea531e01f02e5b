/** A problem that the operator can fix. It is shown as one line, without a stack. */
export class SetupError extends Error {
  override name = "SetupError";
}
