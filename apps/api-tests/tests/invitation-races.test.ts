import { expect, test } from "bun:test";
import { createCompany, signUp } from "@partners/testkit/people";
import { serverForFile } from "@partners/testkit/suite";
import * as fc from "fast-check";

const server = await serverForFile({ RATE_LIMITS: "off" });
const people = [await signUp(server), await signUp(server)];
const HOUR = 3_600_000;

const step = fc.record({
  verb: fc.constantFrom("accept", "join", "join", "join", "decline", "withdraw", "reissue", "expire", "remove"),
  who: fc.constantFrom(0, 1),
});

test("no interleaving admits two people or restores removed access", async () => {
  let runsWithAMember = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.array(step, { minLength: 1, maxLength: 4 }), { minLength: 1, maxLength: 3 }),
      async (rounds) => {
        const host = await createCompany(server, "Races");
        const term = () => ({ expiresAt: new Date(server.now().getTime() + HOUR).toISOString() });
        const { id, code } = await host.invite([await host.team("Team")], term());
        const cardIds = new Set<string>();
        const holdCode = (current) =>
          Promise.all(people.map((person) => person.call("POST", "/invitations/redeem", { code: current })));
        const steps = {
          accept: (person) => person.call("POST", `/invitations/${id}/accept`),
          decline: (person) => person.call("POST", `/invitations/${id}/decline`),
          withdraw: () => host.call("POST", `/host/invitations/${id}/withdraw`),
          expire: () => server.advance(2 * HOUR),
          async join(person) {
            expect((await steps.accept(person)).status).toBeLessThan(500);
            const saved = await person.call("PUT", `/companies/${host.id}/card`, { displayName: "Racer" });
            if (saved.status === 200) cardIds.add(saved.body.id);
            return saved;
          },
          async reissue() {
            const renewed = await host.call("POST", `/host/invitations/${id}/reissue`, term());
            if (renewed.status === 200) await holdCode(renewed.body.code);
            return renewed;
          },
          async remove() {
            for (const cardId of cardIds) await host.call("DELETE", `/host/members/${cardId}`);
          },
        };
        await holdCode(code);
        for (const round of rounds) {
          const answers = await Promise.all(round.map(({ verb, who }) => steps[verb](people[who])));
          for (const answer of answers) expect(answer?.status ?? 200).toBeLessThan(500);
        }
        if (cardIds.size > 0) {
          runsWithAMember += 1;
          await steps.remove();
          await steps.reissue();
          await Promise.all(people.map((person) => steps.join(person)));
        }
        expect(cardIds.size).toBeLessThanOrEqual(1);
        expect(await host.list("/host/members")).toEqual([]);
      },
    ),
    { seed: 3, numRuns: 25 },
  );
  expect(runsWithAMember).toBeGreaterThan(5);
}, 120_000);
