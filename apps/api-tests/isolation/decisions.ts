/**
 * Who may use each route and frame. One that is not listed here fails the tests.
 *
 * `open` needs no credential, and says why that is safe. `account`, `ownCompany` and `operator` name nothing of
 * anybody else's. The rest list requests, in which `<name>` stands for the id of something that only the team
 * (or, for `company`, its members, or for `host`, its key) may know of.
 */
const open = (why) => ({ kind: "open", why });
const account = { kind: "account" };
const ownCompany = { kind: "ownCompany" };
const operator = { kind: "operator" };
const probing = (kind) => (path, body) => ({ kind, path, body });
const [team, company, host] = ["team", "company", "host"].map(probing);

const later = new Date(Date.now() + 30 * 86_400_000).toISOString();
const fileFacts = { fileName: "a", mimeType: "a/b", sizeBytes: 1 };
const cardIds = { cardIds: ["<peer>"] };

export const routeDecisions = {
  "POST /auth/signup": open("It makes the account"),
  "POST /auth/login": open("It needs the password"),
  "POST /auth/refresh": open("It needs a refresh token"),
  "POST /auth/logout": open("It needs a refresh token"),
  "POST /auth/forgot": open("It answers alike for every address"),
  "POST /auth/reset": open("It needs a mailed token"),
  "GET /health": open("It says only whether the server is ready"),
  "GET /images/{name}": open("The name is random, and only given to those who see the card or company"),
  "PUT /uploads/{token}": open("The link is signed, and access is checked again"),
  "GET /downloads/{token}": open("The link is signed, and access is checked again"),
  "GET /thumbnails/{token}": open("The link is signed, and access is checked again"),

  "GET /account": account,
  "DELETE /account": account,
  "POST /account/addresses": account,
  "POST /account/addresses/verify": account,
  "POST /account/addresses/remove": account,
  "PUT /account/email": account,
  "PUT /account/password": account,
  "GET /account/devices": account,
  "DELETE /account/devices": account,
  "DELETE /account/devices/{id}": team("/account/devices/<device>"),
  "GET /companies": account,
  "GET /meetings": account,
  "GET /invitations": account,
  "POST /invitations/redeem": account,
  "GET /invitations/{id}": team("/invitations/<invitation>"),
  "DELETE /invitations/{id}": team("/invitations/<invitation>"),
  "POST /invitations/{id}/accept": team("/invitations/<invitation>/accept"),
  "POST /invitations/{id}/decline": team("/invitations/<invitation>/decline"),
  "POST /invitations/{id}/ask-renewal": team("/invitations/<invitation>/ask-renewal"),

  "GET /companies/{id}": company("/companies/<company>"),
  "GET /companies/{id}/teams": company("/companies/<company>/teams"),
  "GET /companies/{id}/members": [
    company("/companies/<company>/members"),
    team("/companies/<company>/members?teamId=<team>"),
  ],
  "PUT /companies/{id}/card": company("/companies/<company>/card", { displayName: "Renamed" }),
  "PUT /companies/{id}/card/photo": company("/companies/<company>/card/photo", new Uint8Array(1)),
  "DELETE /companies/{id}/card/photo": company("/companies/<company>/card/photo"),
  "PATCH /companies/{id}/membership": company("/companies/<company>/membership", { muted: true }),
  "DELETE /companies/{id}/membership": { ...company("/companies/<company>/membership"), notAsMember: true },

  "POST /attachments": company("/attachments", { companyId: "<company>", ...fileFacts }),
  "GET /attachments/{id}": [team("/attachments/<file>"), team("/attachments/<looseFile>")],

  "GET /companies/{id}/topics": [
    company("/companies/<company>/topics"),
    team("/companies/<company>/topics?teamId=<team>"),
  ],
  "POST /teams/{id}/topics": [
    team("/teams/<team>/topics", { title: "x" }),
    team("/teams/<ownTeam>/topics", { title: "x", attachmentIds: ["<looseFile>"] }),
  ],
  "GET /topics/{id}": team("/topics/<topic>"),
  "PATCH /topics/{id}": team("/topics/<topic>", { title: "x" }),
  "DELETE /topics/{id}": team("/topics/<topic>"),
  "POST /topics/{id}/read": team("/topics/<topic>/read"),
  "GET /topics/{id}/replies": team("/topics/<topic>/replies"),
  "POST /topics/{id}/replies": team("/topics/<topic>/replies", { body: "x" }),
  "PATCH /replies/{id}": team("/replies/<reply>", { body: "x" }),
  "DELETE /replies/{id}": team("/replies/<reply>"),

  "GET /companies/{id}/channels": company("/companies/<company>/channels"),
  "POST /companies/{id}/channels": team("/companies/<company>/channels", { cardId: "<peer>" }),
  "GET /channels/{id}/messages": [team("/channels/<channel>/messages"), team("/channels/<direct>/messages")],
  "GET /channels/{id}/reads": [team("/channels/<channel>/reads"), team("/channels/<direct>/reads")],
  "DELETE /messages/{id}": team("/messages/<message>"),

  "GET /companies/{id}/meetings": company("/companies/<company>/meetings"),
  "POST /teams/{id}/meetings": [
    team("/teams/<team>/meetings", {}),
    team("/teams/<ownTeam>/meetings", { inviteeCardIds: ["<peer>"] }),
  ],
  "GET /meetings/{id}": team("/meetings/<meeting>"),
  "PATCH /meetings/{id}": team("/meetings/<meeting>", { title: "x" }),
  "DELETE /meetings/{id}": team("/meetings/<meeting>"),
  "PUT /meetings/{id}/answer": team("/meetings/<meeting>/answer", { answer: "yes" }),
  "POST /meetings/{id}/join": team("/meetings/<meeting>/join"),
  "POST /meetings/{id}/leave": team("/meetings/<meeting>/leave"),
  "POST /meetings/{id}/seats/{cardId}/mute": team("/meetings/<meeting>/seats/<peer>/mute"),
  "DELETE /meetings/{id}/seats/{cardId}": team("/meetings/<meeting>/seats/<peer>"),
  "GET /meetings/{id}/strokes": team("/meetings/<meeting>/strokes"),
  "GET /meetings/{id}/calendar.ics": team("/meetings/<meeting>/calendar.ics"),

  "POST /operator/password-resets": operator,
  "GET /operator/companies": operator,
  "POST /operator/companies": operator,
  "POST /operator/companies/{id}/keys": operator,

  "GET /host/company": ownCompany,
  "PATCH /host/company": ownCompany,
  "PUT /host/company/logo": ownCompany,
  "DELETE /host/company/logo": ownCompany,
  "GET /host/audit": ownCompany,
  "GET /host/audit.csv": ownCompany,
  "GET /host/keys": ownCompany,
  "POST /host/keys": ownCompany,
  "POST /host/keys/{id}/rotate": host("/host/keys/<key>/rotate"),
  "DELETE /host/keys/{id}": host("/host/keys/<key>"),
  "GET /host/webhooks": ownCompany,
  "POST /host/webhooks": ownCompany,
  "DELETE /host/webhooks/{id}": host("/host/webhooks/<webhook>"),
  "GET /host/teams": ownCompany,
  "POST /host/teams": ownCompany,
  "GET /host/teams/{id}": host("/host/teams/<team>"),
  "PATCH /host/teams/{id}": host("/host/teams/<team>", { name: "x" }),
  "DELETE /host/teams/{id}": host("/host/teams/<team>?confirm=Alder team"),
  "POST /host/teams/{id}/members": [
    host("/host/teams/<team>/members", cardIds),
    host("/host/teams/<ownTeam>/members", cardIds),
  ],
  "POST /host/teams/{id}/members/remove": host("/host/teams/<team>/members/remove", cardIds),
  "DELETE /host/teams/{id}/members/{cardId}": host("/host/teams/<team>/members/<peer>"),
  "GET /host/members": ownCompany,
  "GET /host/members/{id}": host("/host/members/<peer>"),
  "PATCH /host/members/{id}": host("/host/members/<peer>", { accessEndsAt: later }),
  "DELETE /host/members/{id}": host("/host/members/<peer>"),
  "POST /host/members/remove": host("/host/members/remove", cardIds),
  "GET /host/invitations": ownCompany,
  "POST /host/invitations": [
    host("/host/invitations", { teamIds: ["<team>"], inviterName: "x" }),
    host("/host/invitations", { teamIds: ["<ownTeam>"], inviterName: "x", cardId: "<peer>" }),
  ],
  "POST /host/invitations/import": host("/host/invitations/import", {
    inviterName: "x",
    rows: [{ row: 2, email: "a@example.com", teams: ["Other team"] }],
    staffCardIds: ["<peer>"],
  }),
  "GET /host/invitations/{id}": host("/host/invitations/<mailed>"),
  "GET /host/invitations/{id}/qr.png": host("/host/invitations/<mailed>/qr.png"),
  "POST /host/invitations/{id}/extend": host("/host/invitations/<mailed>/extend", { expiresAt: later }),
  "POST /host/invitations/{id}/reissue": host("/host/invitations/<mailed>/reissue"),
  "POST /host/invitations/{id}/resend": host("/host/invitations/<mailed>/resend"),
  "POST /host/invitations/{id}/withdraw": host("/host/invitations/<mailed>/withdraw"),
};

const id = "0b0e8f0c-5f55-4c1e-9d67-1f6f3c0f2a11";
const stroke = { id, points: [[1, 1]], color: "#000000", width: 2 };
const inChannels = (fields) => ["<channel>", "<direct>"].map((channelId) => ({ channelId, ...fields }));
const inMeeting = (fields) => [{ meetingId: "<meeting>", ...fields }];

/** Frames to try, by type. `ping` names nothing. */
export const frameDecisions = {
  ping: [],
  "message.send": inChannels({ clientId: id, text: "x" }),
  typing: inChannels({}),
  read: inChannels({ seq: 1 }),
  "media.open": inMeeting({ roomToken: "<roomToken>" }),
  "media.signal": inMeeting({ signal: { kind: "restart", session: "x" } }),
  "share.request": inMeeting({}),
  "share.stop": inMeeting({}),
  "whiteboard.stroke": inMeeting({ stroke }),
  "whiteboard.drawing": inMeeting({ stroke, from: 0 }),
  "whiteboard.clear": inMeeting({}),
};
