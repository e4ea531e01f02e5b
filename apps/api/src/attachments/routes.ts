import { createRoute } from "@hono/zod-openapi";
import { Attachment, Download, Upload, UploadInput } from "@partners/contracts/attachments";
import * as z from "zod";
import { asPerson } from "../accounts/guard";
import { answers, answersFile, bytesBody, IdParam, requiredJson, router } from "../http/router";
import { describeDownload, serveDownload, serveThumbnail } from "./downloads";
import { receiveUpload, startUpload } from "./uploads";

const tags = ["Files"];
const params = z.object({ token: z.string().max(1000) });

export const attachmentRoutes = router()
  .openapi(
    createRoute({
      method: "post",
      path: "/attachments",
      tags,
      summary: "Start an upload",
      ...asPerson,
      request: { body: requiredJson(UploadInput) },
      responses: answers(Upload),
    }),
    async (c) => c.json(await startUpload(c.env, c.var.userId, c.req.valid("json")), 200),
  )
  .openapi(
    createRoute({
      method: "get",
      path: "/attachments/{id}",
      tags,
      summary: "A file's details, with fresh links",
      ...asPerson,
      request: { params: IdParam },
      responses: answers(Download),
    }),
    async (c) => c.json(await describeDownload(c.env, c.var.userId, c.req.valid("param").id), 200),
  )
  .openapi(
    createRoute({
      method: "put",
      path: "/uploads/{token}",
      tags,
      summary: "An `uploadUrl`",
      security: [],
      request: { params, body: bytesBody("Exactly the bytes that were declared") },
      responses: answers(Attachment),
    }),
    async (c) => c.json(await receiveUpload(c.env, c.req.valid("param").token, c.req.raw), 200),
  )
  .openapi(
    createRoute({
      method: "get",
      path: "/downloads/{token}",
      tags,
      summary: "A `downloadUrl`. It takes a Range header",
      security: [],
      request: { params },
      responses: answersFile("The file"),
    }),
    (c) => serveDownload(c.env, c.req.valid("param").token, c.req.header("range")),
  )
  .openapi(
    createRoute({
      method: "get",
      path: "/thumbnails/{token}",
      tags,
      summary: "A `thumbnailUrl`",
      security: [],
      request: { params },
      responses: answersFile("A WebP image"),
    }),
    (c) => serveThumbnail(c.env, c.req.valid("param").token),
  );
