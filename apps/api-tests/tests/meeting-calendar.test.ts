import { expect, test } from "bun:test";
import { allMailTo, mailTo } from "@partners/testkit/mail";
import { teamOf } from "@partners/testkit/meetings";
import { serverForFile } from "@partners/testkit/suite";
import ICAL from "ical.js";

const server = await serverForFile();
const inDays = (days) => new Date(Math.floor(Date.now() / 60_000) * 60_000 + days * 86_400_000).toISOString();

function entriesOf(text) {
  const calendar = new ICAL.Component(ICAL.parse(text));
  return calendar.getAllSubcomponents("vevent").map((component) => {
    const { uid, sequence, summary, startDate, attendees } = new ICAL.Event(component);
    return {
      method: calendar.getFirstPropertyValue("method"),
      uid,
      sequence,
      summary,
      startAt: startDate.toJSDate().toISOString(),
      status: component.getFirstPropertyValue("status"),
      attendees: attendees.map((attendee) => attendee.getFirstValue().toLowerCase()),
    };
  });
}

async function mailed(address, subject, matches = () => true) {
  const read = (mail) => entriesOf(mail.attachments[0].content.toString());
  return read(await mailTo(server, address, (mail) => mail.subject.startsWith(subject) && matches(read(mail)[0])));
}

async function giveAddress(company, person, { verified }) {
  const email = `${crypto.randomUUID()}@work.example`;
  await person.put(`/companies/${company.id}/card`, { displayName: person.card.displayName, email });
  if (!verified) return email;
  await person.post("/account/addresses", { email });
  const [, token] = /\/verify\/(\S+)/.exec((await mailTo(server, email)).text);
  await person.post("/account/addresses/verify", { token });
  return email;
}

test("a meeting that is moved twice and cancelled stays one calendar entry", async () => {
  const {
    company,
    team,
    people: [ann, ben],
  } = await teamOf(server, "Ann", 'Ben "B"; Wu');
  const email = await giveAddress(company, ben, { verified: true });
  const title = "報價, terms; END:VEVENT \\ ".repeat(3).trim();
  const path = `/meetings/${(await ann.post(`/teams/${team.id}/meetings`, { title, startAt: inDays(1) })).id}`;
  const [invitation] = await mailed(email, "Invitation");
  expect(invitation).toMatchObject({ method: "REQUEST", sequence: 0, summary: title, attendees: [`mailto:${email}`] });
  const { uid } = invitation;

  await ann.patch(path, { startAt: inDays(2) });
  const { startAt } = await ann.patch(path, { startAt: inDays(3) });
  expect(await mailed(email, "Changed", ({ sequence }) => sequence === 2)).toMatchObject([{ uid, startAt }]);
  expect(entriesOf(await ben.get(`${path}/calendar.ics`))).toMatchObject([
    { uid, startAt, sequence: 2, status: "CONFIRMED", attendees: [] },
  ]);

  await ann.delete(path);
  expect(await mailed(email, "Cancelled")).toMatchObject([{ uid, method: "CANCEL", sequence: 3, status: "CANCELLED" }]);
  expect(entriesOf(await ben.get(`${path}/calendar.ics`))).toMatchObject([{ uid, sequence: 3, status: "CANCELLED" }]);
});

test("a series is one mail, sent only to verified addresses that want it", async () => {
  const {
    company,
    team,
    people: [ann, ben, cy, dee],
  } = await teamOf(server, "Ann", "Ben", "Cy", "Dee");
  const wanted = await giveAddress(company, ben, { verified: true });
  const unverified = await giveAddress(company, cy, { verified: false });
  const unwanted = await giveAddress(company, dee, { verified: true });
  await dee.patch(`/companies/${company.id}/membership`, { meetingMail: false });

  const { id } = await ann.post(`/teams/${team.id}/meetings`, { startAt: inDays(1), occurrences: 3 });
  const uids = (await mailed(wanted, "Invitation")).map(({ uid }) => uid);
  expect(new Set(uids).size).toBe(3);
  await ann.delete(`/meetings/${id}?scope=rest`);
  expect(await mailed(wanted, "Cancelled")).toMatchObject(uids.map((uid) => ({ uid, status: "CANCELLED" })));
  for (const address of [unverified, unwanted, cy.email]) {
    expect((await allMailTo(server, address)).filter((mail) => mail.attachments.length > 0)).toEqual([]);
  }
});
