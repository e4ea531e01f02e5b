import type { Folder } from "../../platform/file-types";
import type { Session } from "../../session";

/** Files lie under server, account and company, so that leaving removes one folder. */
export const folderOf = ({ server, userId }: Session, ...inside: string[]): Folder => [server, userId, ...inside];
