import { accessSync, constants, existsSync, readdirSync } from "node:fs";
import { homedir } from "node:os";
import { delimiter, join } from "node:path";
import { SetupError } from "./setup-error";

interface Program {
  title: string;
  /** The executable's names, in order of preference. */
  commands: string[];
  /** Where package managers put it without adding it to PATH. */
  folders?: () => string[];
  packages: { apt?: string; brew?: string; conda?: string };
}

/** Folders named like `PARENT/PREFIX17/bin`, newest version first. */
function versionedFolders(parent: string, prefix: string): string[] {
  if (!existsSync(parent)) return [];
  return readdirSync(parent)
    .filter((name) => name.startsWith(prefix))
    .sort((a, b) => b.localeCompare(a, "en", { numeric: true }))
    .map((name) => join(parent, name, "bin"));
}

export type ProgramName = "postgres" | "chromium" | "janus" | "coturn" | "iproute" | "nftables" | "seaweedfs" | "caddy";

export const programs: Record<ProgramName, Program> = {
  postgres: {
    title: "PostgreSQL",
    commands: ["postgres"],
    folders: () => [
      ...versionedFolders("/usr/lib/postgresql", ""),
      ...versionedFolders("/usr", "pgsql-"),
      ...versionedFolders("/opt/homebrew/opt", "postgresql@"),
      ...versionedFolders("/usr/local/opt", "postgresql@"),
    ],
    packages: { apt: "postgresql", brew: "postgresql@17", conda: "postgresql" },
  },
  chromium: {
    title: "Chromium",
    commands: ["chromium", "chromium-browser", "google-chrome", "Google Chrome"],
    folders: () => ["/Applications/Google Chrome.app/Contents/MacOS"],
    packages: { apt: "chromium", brew: "google-chrome" },
  },
  janus: { title: "Janus", commands: ["janus"], packages: { apt: "janus" } },
  coturn: { title: "coturn", commands: ["turnserver"], packages: { apt: "coturn", brew: "coturn" } },
  iproute: { title: "iproute2", commands: ["ip"], folders: () => ["/usr/sbin"], packages: { apt: "iproute2" } },
  nftables: { title: "nftables", commands: ["nft"], folders: () => ["/usr/sbin"], packages: { apt: "nftables" } },
  seaweedfs: { title: "SeaweedFS", commands: ["weed"], packages: { brew: "seaweedfs", conda: "seaweedfs" } },
  caddy: { title: "Caddy", commands: ["caddy"], packages: { apt: "caddy", brew: "caddy", conda: "caddy" } },
};

/** Where a conda-forge build goes. Root's home is closed to the user that PostgreSQL runs as. */
export function condaPrefix(name: ProgramName): string {
  return join(process.getuid?.() === 0 ? "/opt" : join(homedir(), ".cache"), "partners-programs", name);
}

function isExecutable(path: string): boolean {
  try {
    accessSync(path, constants.X_OK);
    return true;
  } catch {
    return false;
  }
}

/** Every installed copy of a program, the preferred one first. */
export function findCopies(name: ProgramName): string[] {
  const program = programs[name];
  const folders = [
    ...(process.env.PATH ?? "").split(delimiter).filter(Boolean),
    ...(program.folders?.() ?? []),
    join(condaPrefix(name), "bin"),
  ];
  return program.commands.flatMap((command) => folders.map((folder) => join(folder, command))).filter(isExecutable);
}

/** The path of a program's executable. Throws if it is not installed. */
export function findProgram(name: ProgramName): string {
  const [path] = findCopies(name);
  if (!path) throw new SetupError(`${programs[name].title} is not installed. Install it, then try again.`);
  return path;
}
