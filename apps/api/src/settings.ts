import { existsSync } from "node:fs";
import { resolve } from "node:path";
import { meetingLimits } from "@partners/contracts/meeting-rules";
import type { MediaSettings } from "@partners/media/engine";
import * as z from "zod";
import { SetupError } from "./system/setup-error";

const whole = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int(error).min(min, error).max(max, error);
};
const url = (...schemes: string[]) =>
  z.url({
    protocol: new RegExp(`^(${schemes.join("|")})$`),
    error: `must be an address that starts with ${schemes.map((scheme) => `${scheme}://`).join(" or ")}`,
    abort: true,
  });
const choice = <const Options extends string[]>(...options: Options) =>
  z.enum(options, `must be one of ${options.join(", ")}`);
const list = (item: z.ZodType<string, string>) =>
  z
    .string()
    .transform((text) => text.trim().split(/[\s,]+/))
    .pipe(z.array(item));
const File = z.string().refine(existsSync, "must be the path of a file");
const Port = whole(0, 65_535);

const Environment = z.object({
  HOST: z.string().default("127.0.0.1"),
  PORT: Port.default(3000),
  PUBLIC_URL: url("http", "https")
    .refine((address) => new URL(address).pathname === "/", "must have no path")
    .optional(),
  TLS_CERT_FILE: File.optional(),
  TLS_KEY_FILE: File.optional(),
  TRUSTED_PROXIES: list(
    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], "must list IP addresses or ranges, such as 10.0.0.0/8"),
  ).default([]),
  DATA_DIR: z
    .string()
    .default(".data/server")
    .transform((path) => resolve(path)),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must be an address that starts with postgresql://")
    .optional(),
  S3_URL: url("http", "https")
    .refine((address) => /^\/[^/]+\/?$/.test(new URL(address).pathname), "must end with the bucket's name")
    .optional(),
  S3_REGION: z.string().default("us-east-1"),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  OPERATOR_KEY: z.string().regex(/^\S+$/, "must have no spaces").optional(),
  SMTP_URL: url("smtp", "smtps").optional(),
  MAIL_FROM: z.string().optional(),
  MEETING_SEATS: whole(1, meetingLimits.seats).default(meetingLimits.seats),
  MEETING_VIDEO_SEATS: whole(1, meetingLimits.videoSeats).default(meetingLimits.videoSeats),
  WEBHOOK_PRIVATE_ADDRESSES: choice("refuse", "allow").default("refuse"),
  IOS_APP_ID: z.string().optional(),
  ANDROID_PACKAGE: z.string().optional(),
  ANDROID_CERT_SHA256: list(z.string()).optional(),
  MEDIA_HOST: z.string().optional(),
  MEDIA_PUBLIC_ADDRESS: z.union([z.ipv4(), z.ipv6()], "must be an IP address").optional(),
  MEDIA_PORTS: z
    .string()
    .transform((range): unknown[] => range.split("-"))
    .pipe(z.tuple([whole(1, 65_535), whole(1, 65_535)], "must be a range such as 40000-40999"))
    .refine(([first, last]) => first < last, "must be a range such as 40000-40999")
    .optional(),
  MEDIA_PROCESSES: whole(1, 256).optional(),
  TURN_URLS: list(z.string().regex(/^turns?:/, "must list addresses that start with turn: or turns:")).optional(),
  TURN_SECRET: z.string().optional(),
  JANUS_URLS: list(url("ws", "wss")).optional(),
  JANUS_SECRET: z.string().optional(),
  METRICS_HOST: z.string().default("127.0.0.1"),
  METRICS_PORT: Port.optional(),
  RATE_LIMITS: choice("on", "off").default("on"),
  LOG_LEVEL: choice("silent", "error", "warn", "info", "debug").default("info"),
});

export type Settings = z.infer<typeof Environment>;

const setTogether: Array<Array<keyof Settings>> = [
  ["TLS_CERT_FILE", "TLS_KEY_FILE"],
  ["S3_URL", "S3_ACCESS_KEY_ID", "S3_SECRET_ACCESS_KEY"],
  ["TURN_URLS", "TURN_SECRET"],
  ["ANDROID_PACKAGE", "ANDROID_CERT_SHA256"],
];

/** An empty value counts as unset. A complaint names the setting and never its value, which may be a secret. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const { data, error } = Environment.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim())),
  );
  if (error) {
    const complaints = error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}`);
    throw new SetupError(`${[...new Set(complaints)].join("; ")}.`);
  }
  for (const names of setTogether) {
    const given = names.find((name) => data[name]);
    const missing = names.filter((name) => !data[name]);
    if (given && missing.length > 0) throw new SetupError(`${given} needs ${missing.join(" and ")} too.`);
  }
  return data;
}

export const mediaSettings = (settings: Settings): MediaSettings => ({
  host: settings.MEDIA_HOST ?? settings.HOST,
  publicAddress: settings.MEDIA_PUBLIC_ADDRESS,
  portRange: settings.MEDIA_PORTS,
  processes: settings.MEDIA_PROCESSES,
  turn: settings.TURN_URLS && { urls: settings.TURN_URLS, secret: settings.TURN_SECRET ?? "" },
  janus: settings.JANUS_URLS && { urls: settings.JANUS_URLS, secret: settings.JANUS_SECRET },
});
