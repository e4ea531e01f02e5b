import { randomUUID } from "node:crypto";
import { Caller, type Answer, type Json } from "./caller";
import { TestSocket } from "./socket";

/** A running server, in this process or another. */
export interface Deployment {
  url: string;
  operatorKey: string;
}

export class Person extends Caller {
  readonly id: string;
  refreshToken: string;

  constructor(
    url: string,
    readonly email: string,
    readonly password: string,
    tokens: Json,
  ) {
    super(url, tokens.accessToken);
    this.id = tokens.user.id;
    this.refreshToken = tokens.refreshToken;
  }

  /** Renews an expired token once, as the app does, so that tests can move the clock. */
  override async call(...request: Parameters<Caller["call"]>): Promise<Answer> {
    const answer = await super.call(...request);
    if (answer.body?.error?.code !== "unauthorized") return answer;
    const renewed = await super.call("POST", "/auth/refresh", { refreshToken: this.refreshToken });
    if (renewed.status !== 200) return answer;
    this.token = renewed.body.accessToken;
    this.refreshToken = renewed.body.refreshToken;
    return super.call(...request);
  }

  /** A socket that is ready, on this server or another of the same deployment. */
  async connect(url: string = this.url): Promise<TestSocket> {
    await this.get("/companies?limit=1");
    const socket = new TestSocket(url, this.token, this.received);
    await socket.next("ready");
    return socket;
  }

  /** The same account, signed in on another device. */
  async secondDevice(url: string = this.url): Promise<Person> {
    const { email, password } = this;
    return new Person(url, email, password, await new Caller(url).post("/auth/login", { email, password }));
  }
}

export async function signUp({ url }: Deployment, email = `${randomUUID()}@people.example`): Promise<Person> {
  const password = randomUUID();
  return new Person(url, email, password, await new Caller(url).post("/auth/signup", { email, password }));
}

/** A company, speaking with its key. */
export class Host extends Caller {
  constructor(
    private readonly deployment: Deployment,
    apiKey: string,
    readonly id: string,
    readonly name: string,
  ) {
    super(deployment.url, apiKey);
  }

  team(name: string): Promise<Json> {
    return this.post("/host/teams", { name });
  }

  invite(teams: Json[], options: object = {}): Promise<Json> {
    return this.post("/host/invitations", {
      teamIds: teams.map((team) => team.id),
      inviterName: "Robin Host",
      ...options,
    });
  }

  /** Takes a person from invitation to saved card, and returns the card. */
  async admit(person: Caller, teams: Json[], card: object, invitation: object = {}): Promise<Json> {
    const { code } = await this.invite(teams, invitation);
    const { id } = await person.post("/invitations/redeem", { code });
    await person.post(`/invitations/${id}/accept`);
    return person.put(`/companies/${this.id}/card`, card);
  }

  /** A new account that is a member here. */
  async member(displayName: string, teams: Json[], card: object = {}): Promise<Person & { card: Json }> {
    const person = await signUp(this.deployment);
    return Object.assign(person, { card: await this.admit(person, teams, { displayName, ...card }) });
  }
}

export async function createCompany(deployment: Deployment, name: string): Promise<Host> {
  const operator = new Caller(deployment.url, deployment.operatorKey);
  const { company, apiKey } = await operator.post("/operator/companies", { name });
  return new Host(deployment, apiKey, company.id, name);
}
