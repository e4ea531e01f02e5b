import { chatOf, say } from "@partners/testkit/chats";
import { upload } from "@partners/testkit/files";
import { createCompany } from "@partners/testkit/people";

/** A company with one of everything in one team, all of it made by `author`, whose socket is given. */
export async function furnishCompany(server, name, author, socket, colleague, card = {}) {
  const host = await createCompany(server, name);
  const [team, otherTeam] = [await host.team(`${name} team`), await host.team("Other team")];
  const own = await host.admit(author, [team], { displayName: `${name} author`, ...card });
  const peer = await host.admit(colleague, [team], { displayName: `${name} colleague` });
  const [file, looseFile] = [await upload(author, host.id, `${name}.pdf`), await upload(author, host.id, "loose.pdf")];
  const topic = await author.post(`/teams/${team.id}/topics`, { title: `${name} topic`, attachmentIds: [file.id] });
  const channel = await chatOf(author, host, team);
  const meeting = await author.post(`/teams/${team.id}/meetings`, { title: `${name} meeting` });
  const { roomToken } = await author.post(`/meetings/${meeting.id}/join`);
  await colleague.post(`/meetings/${meeting.id}/join`);
  const invitation = await host.invite([otherTeam], { cardId: own.id });
  const ids = {
    company: host.id,
    team: team.id,
    card: own.id,
    peer: peer.id,
    file: file.id,
    looseFile: looseFile.id,
    topic: topic.id,
    reply: (await author.post(`/topics/${topic.id}/replies`, { body: `${name} reply` })).id,
    channel: channel.id,
    direct: (await author.post(`/companies/${host.id}/channels`, { cardId: peer.id })).id,
    message: (await say(socket, channel, `${name} message`)).id,
    meeting: meeting.id,
    invitation: invitation.id,
    mailed: (await host.invite([team], { email: "someone@example.com" })).id,
    key: (await host.post("/host/keys", { name: "Second" })).id,
  };
  return { host, team, otherTeam, ids, roomToken };
}
