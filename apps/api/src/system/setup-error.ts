/** A problem that the operator can fix. It is shown as one line, without a stack. */
export class SetupError extends Error {
  override name = "SetupError";
}

/** Runs a step of start-up that can only fail because of how the server was set up. */
export async function setupStep<Result>(failure: string, step: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await step();
  } catch (error) {
    if (error instanceof SetupError || !(error instanceof Error)) throw error;
    const { message } = error.cause instanceof Error ? error.cause : error;
    throw new SetupError(
      `${failure}: ${message.split("\n")[0] || ("code" in error ? String(error.code) : error.name)}`,
    );
  }
}
