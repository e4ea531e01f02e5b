import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { openPrivateCluster } from "../apps/api/src/db/private-cluster";
import type { ProgramName } from "../apps/api/src/system/programs";
import { SetupError } from "../apps/api/src/system/setup-error";
import { ensureProgram } from "../apps/cli/src/install-program";
import { root } from "./checkout";

export interface Step {
  name: string;
  /** Gets the arguments that followed the step's name, if it was asked for alone. */
  command(args: string[]): string[];
  cwd?: string;
  /** The step whose output this one reads. */
  after?: string;
  /** Runs with nothing beside it, since it needs a quiet machine. */
  alone?: boolean;
  programs?: ProgramName[];
}

interface Outcome {
  name: string;
  passed: boolean;
  seconds: number;
}

interface Run {
  scratchDir: string;
  env: Record<string, string | undefined>;
}

/** Output is held back until the step ends, unless nothing else is printing. */
async function runStep(step: Step, run: Run, live: boolean, args: string[] = []): Promise<Outcome> {
  const started = performance.now();
  const logFile = join(run.scratchDir, `${step.name}.log`);
  if (live) console.log(`\n== ${step.name}`);
  const child = Bun.spawn(["sh", "-c", 'exec "$@" 2>&1', "sh", ...step.command(args)], {
    cwd: step.cwd ?? root,
    env: run.env,
    stdout: live ? "inherit" : Bun.file(logFile),
  });
  const passed = (await child.exited) === 0;
  if (!live) console.log(`\n== ${step.name}\n${readFileSync(logFile, "utf8").trimEnd()}`);
  return { name: step.name, passed, seconds: (performance.now() - started) / 1000 };
}

async function runAll(steps: Step[], run: Run): Promise<Outcome[]> {
  const started = new Map<string, Promise<Outcome>>();
  const start = (step: Step): Promise<Outcome> => {
    const outcome = Promise.resolve(started.get(step.after ?? "")).then((before) =>
      before?.passed === false
        ? { name: step.name, passed: false, seconds: 0 }
        : runStep(step, run, step.alone ?? false),
    );
    started.set(step.name, outcome);
    return outcome;
  };
  const queue = steps.filter((step) => !step.alone).values();
  // Metro and Jest leave one core free, so on two cores each uses only one.
  const lanes = Array.from({ length: 2 }, async () => {
    for (const step of queue) await start(step);
  });
  await Promise.all(lanes);
  for (const step of steps.filter((each) => each.alone)) await start(step);
  return Promise.all(started.values());
}

async function runChosen(steps: Step[], [name, ...args]: string[]): Promise<Outcome[]> {
  const chosen = steps.find((step) => step.name === name);
  if (name && !chosen) throw new SetupError(`No step is named ${name}: try ${steps.map((s) => s.name).join(", ")}.`);
  const programs = new Set((chosen ? [chosen] : steps).flatMap((step) => step.programs ?? []));
  programs.forEach((program) => ensureProgram(program));

  const scratchDir = mkdtempSync(join(tmpdir(), "partners-test-"));
  const cluster = programs.has("postgres") ? await openPrivateCluster(scratchDir) : undefined;
  const cleanUp = async (): Promise<void> => {
    await cluster?.stop();
    rmSync(scratchDir, { recursive: true, force: true });
  };
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => void cleanUp().then(() => process.exit(130)));
  const run = { scratchDir, env: { ...process.env, TEST_DATABASE_URL: cluster?.url } };
  try {
    if (!chosen) return await runAll(steps, run);
    const before = steps.find((step) => step.name === chosen.after);
    const first = before ? [await runStep(before, run, true)] : [];
    return first[0]?.passed === false ? first : [...first, await runStep(chosen, run, true, args)];
  } finally {
    await cleanUp();
  }
}

/** Runs every step, or the one named on the command line, prints each one's time, and exits. */
export async function runSteps(steps: Step[]): Promise<never> {
  const started = performance.now();
  const outcomes = await runChosen(steps, process.argv.slice(2)).catch((error: unknown) => {
    if (!(error instanceof SetupError)) throw error;
    console.error(error.message);
    return process.exit(1);
  });
  console.log();
  for (const { name, passed, seconds } of outcomes) {
    console.log(`${passed ? "ok    " : "FAILED"} ${name.padEnd(10)} ${seconds.toFixed(1).padStart(6)} s`);
  }
  console.log(`${"all".padStart(10).padEnd(17)} ${((performance.now() - started) / 1000).toFixed(1).padStart(6)} s`);
  const failed = outcomes.filter((outcome) => !outcome.passed).length;
  console.log(`steps: ${outcomes.length - failed} passed, ${failed} failed`);
  process.exit(failed > 0 ? 1 : 0);
}
