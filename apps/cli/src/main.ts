import { SetupError } from "@partners/api/system/setup-error";
import { createProgram } from "./program";

try {
  await createProgram().parseAsync();
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(`partners: ${error.message}`);
  process.exitCode = 1;
}
