import { OpenAPIHono } from "@hono/zod-openapi";
import { Id, ProblemBody } from "@partners/contracts/common";
import * as z from "zod";
import type { Parts } from "../parts";
import type { Identity } from "../realtime/link";
import { invalidInput, notFound } from "./refusal";

/** `c.env` in every handler. */
export interface HttpParts extends Parts {
  addressOf(request: Request): string;
  upgrade(request: Request, identity: Identity): boolean;
}

export interface Routing {
  Bindings: HttpParts;
}

export const router = (): OpenAPIHono<Routing> =>
  new OpenAPIHono<Routing>({
    defaultHook(result) {
      if (!result.success) throw result.target === "param" ? notFound("Item") : invalidInput(result.error);
    },
  });

export const IdParam = z.object({ id: Id });

const json = <Schema extends z.ZodType>(schema: Schema) => ({ "application/json": { schema } });

export const requiredJson = <Schema extends z.ZodType>(schema: Schema) => ({ required: true, content: json(schema) });

/** For a body whose fields are all optional, so that it may be left out. */
export const optionalJson = <Schema extends z.ZodType>(schema: Schema) => ({ content: json(schema) });

export const bytesBody = (description: string) => ({
  description,
  required: true,
  content: { "application/octet-stream": { schema: { type: "string", format: "binary" } as const } },
});

// Typed as `object` so that the client's types show only the success: refusals are thrown, on both sides.
const refusals: object = { "4XX": { description: "Refused", content: json(ProblemBody) } };

export const answers = <Schema extends z.ZodType>(schema: Schema) => ({
  ...refusals,
  200: { description: "Done", content: json(schema) },
});

export const answersNothing = { ...refusals, 204: { description: "Done" } };

export const answersFile = (description: string) => ({ ...refusals, 200: { description } });
