import type { Command } from "commander";

interface ServeOptions {
  lan?: boolean;
}

const lanHelp = "listen on every address, so that phones on this network can connect";

const environmentFor = ({ lan }: ServeOptions): NodeJS.ProcessEnv => ({
  ...process.env,
  ...(lan && { HOST: "0.0.0.0" }),
});

/** The server's code is imported only when one of these runs, so that the other commands start quickly. */
export function addServerCommands(program: Command): void {
  program.commandsGroup("Running a server (settings come from the environment):");
  program
    .command("serve")
    .description("run the server")
    .option("--lan", lanHelp)
    .action(async (options: ServeOptions) => (await import("../serve")).serve(environmentFor(options)));
  program
    .command("demo")
    .description("run a server with fictional companies, in a data folder of its own")
    .option("--lan", lanHelp)
    .action(async (options: ServeOptions) => (await import("../demo/demo")).demo(environmentFor(options)));
  program
    .command("backup <folder>")
    .description("copy the database, files and keys into a new folder, whether or not the server is running")
    .action(async (folder: string) => (await import("../backup")).backUp(process.env, folder));
  program
    .command("restore <folder>")
    .description("load a backup into an empty DATA_DIR and database")
    .action(async (folder: string) => (await import("../backup")).restore(process.env, folder));
  program.commandsGroup("Commands:");
}
