import { sql } from "drizzle-orm";
import type { MiddlewareHandler } from "hono";
import { routePath } from "hono/route";
import { collectDefaultMetrics, Gauge, Histogram, Registry } from "prom-client";
import type { Parts } from "../parts";

export interface Metrics {
  timeRequests: MiddlewareHandler;
  stop(): Promise<void>;
}

/** Prometheus metrics, on a port of their own so that the public proxy never leads to them. */
export function serveMetrics({ db, hub, settings }: Parts): Metrics {
  const register = new Registry();
  const registers = [register];
  collectDefaultMetrics({ register });
  const requests = new Histogram({
    name: "partners_request_seconds",
    help: "Time to answer a request, by the route's pattern",
    labelNames: ["method", "route", "status"],
    buckets: [0.002, 0.01, 0.05, 0.25, 1, 5],
    registers,
  });
  const gauge = (name: string, help: string, read: () => number | Promise<number>): Gauge =>
    new Gauge({
      name,
      help,
      registers,
      async collect() {
        this.set(await read());
      },
    });
  const countJobs = (leastAttempts: number): Promise<number> =>
    db.$count(sql`graphile_worker.jobs`, sql`attempts >= ${leastAttempts}`).catch(() => Number.NaN);
  gauge("partners_sockets", "Open sockets on this server", () => hub.links().length);
  gauge("partners_jobs_queued", "Jobs that have not succeeded yet, on all servers", () => countJobs(0));
  gauge("partners_jobs_failing", "Jobs that have needed a second attempt", () => countJobs(2));

  const server = Bun.serve({
    hostname: settings.METRICS_HOST,
    port: settings.METRICS_PORT,
    development: false,
    routes: {
      "/metrics": async () =>
        new Response(await register.metrics(), { headers: { "content-type": register.contentType } }),
    },
  });
  return {
    async timeRequests(c, next) {
      const done = requests.startTimer();
      await next();
      done({ method: c.req.method, route: routePath(c, -1), status: c.res.status });
    },
    stop: () => server.stop(true),
  };
}
