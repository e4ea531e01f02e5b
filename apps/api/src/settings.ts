import { resolve } from "node:path";
import * as z from "zod";

const Environment = z.object({
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  DATA_DIR: z
    .string()
    .default(".data/server")
    .transform((path) => resolve(path)),
  DATABASE_URL: z.string().optional(),
  OPERATOR_KEY: z.string().optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().optional(),
  RATE_LIMITS: z.enum(["on", "off"]).default("on"),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).default("info"),
});

export type Settings = z.infer<typeof Environment>;

export const readSettings = (environment: Record<string, string | undefined>): Settings =>
  Environment.parse(environment);
