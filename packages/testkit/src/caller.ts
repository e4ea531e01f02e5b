/** Tests look at whatever the server really sent, so its answers are left untyped. */
// oxlint-disable-next-line typescript/no-explicit-any
export type Json = any;

export interface Answer {
  status: number;
  body: Json;
  headers: Headers;
}

/** Plain HTTP with a bearer token, as an outside program would speak it. */
export class Caller {
  /** The text of every answer and frame so far. */
  readonly received: string[] = [];

  constructor(
    readonly url: string,
    public token = "",
  ) {}

  /** Answers with whatever status. A `Uint8Array` is sent as it is, any other body as JSON. */
  async call(method: string, path: string, body?: unknown, headers: Record<string, string> = {}): Promise<Answer> {
    const isJson = body !== undefined && !(body instanceof Uint8Array);
    const response = await fetch(new URL(path, this.url), {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(isJson && { "content-type": "application/json" }),
        ...headers,
      },
      body: body instanceof Uint8Array ? new Uint8Array(body) : JSON.stringify(body),
    });
    const text = await response.text();
    this.received.push(text);
    const answersJson = response.headers.get("content-type")?.startsWith("application/json");
    return { status: response.status, body: answersJson ? JSON.parse(text) : text, headers: response.headers };
  }

  async #succeed(method: string, path: string, body?: unknown): Promise<Json> {
    const answer = await this.call(method, path, body);
    if (answer.status >= 300) throw new Error(`${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
    return answer.body;
  }

  // These return the body, and throw on a refusal.
  get = (path: string): Promise<Json> => this.#succeed("GET", path);
  post = (path: string, body?: unknown): Promise<Json> => this.#succeed("POST", path, body);
  put = (path: string, body?: unknown): Promise<Json> => this.#succeed("PUT", path, body);
  patch = (path: string, body?: unknown): Promise<Json> => this.#succeed("PATCH", path, body);
  delete = (path: string, body?: unknown): Promise<Json> => this.#succeed("DELETE", path, body);

  /** The items of every page of a list. */
  async list(path: string): Promise<Json[]> {
    const url = new URL(path, this.url);
    const items: Json[] = [];
    for (;;) {
      const page = await this.get(url.href);
      items.push(...page.items);
      if (!page.nextCursor) return items;
      url.searchParams.set("cursor", page.nextCursor);
    }
  }
}
