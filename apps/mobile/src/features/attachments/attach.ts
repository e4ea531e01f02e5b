import { deviceFiles } from "../../platform/files";
import type { Session } from "../../session";
import { folderOf } from "./folders";
import { uploadsOf } from "./uploads";

export function attachFiles(session: Session): void {
  const uploads = uploadsOf(session);
  void uploads.restore();
  session.onPurge((purge) => {
    if (purge.scope === "teams") return deviceFiles.removeFolder(folderOf(session, purge.companyId, "downloads"));
    const company = purge.scope === "company" ? [purge.companyId] : [];
    uploads.discardAll(company[0]);
    deviceFiles.removeFolder(folderOf(session, ...company));
  });
}
