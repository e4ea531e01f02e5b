import { createRoute } from "@hono/zod-openapi";
import { pageOf, PageQuery } from "@partners/contracts/common";
import { AuditEntry, AuditFilter } from "@partners/contracts/hosts";
import { asHost } from "../hosts/guard";
import { answers, answersFile, router } from "../http/router";
import { streamOf } from "../storage/stream-of";
import { auditAsCsv, listAudit } from "./listing";

const tags = ["Host: audit log"];

export const auditRoutes = router()
  .openapi(
    createRoute({
      method: "get",
      path: "/host/audit",
      tags,
      summary: "What was done, by whom and when, newest first",
      ...asHost,
      request: { query: AuditFilter.extend(PageQuery.shape) },
      responses: answers(pageOf(AuditEntry)),
    }),
    async (c) => c.json(await listAudit(c.env, c.var.host.companyId, c.req.valid("query")), 200),
  )
  .openapi(
    createRoute({
      method: "get",
      path: "/host/audit.csv",
      tags,
      summary: "The whole audit log for a spreadsheet",
      ...asHost,
      request: { query: AuditFilter },
      responses: answersFile("CSV in UTF-8"),
    }),
    (c) => {
      return new Response(streamOf(auditAsCsv(c.env, c.var.host.companyId, c.req.valid("query"))), {
        headers: {
          "Content-Type": "text/csv; charset=utf-8",
          "Content-Disposition": 'attachment; filename="audit.csv"',
        },
      });
    },
  );
