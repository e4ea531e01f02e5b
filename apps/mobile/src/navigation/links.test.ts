import { parseLink, ServerAddress, stackAt } from "./links";

test.each([
  ["https://a.example/i/ABCD2345", { path: "/app/i/ABCD2345", server: "https://a.example" }],
  ["https://A.example:443/app/i/ABCD2345#top", { path: "/app/i/ABCD2345", server: "https://a.example" }],
  ["https://a.example/i/ABCD2345?server=https://b.example", { path: "/app/i/ABCD2345", server: "https://a.example" }],
  ["https://a.example@b.example/i/ABCD2345", { path: "/app/i/ABCD2345", server: "https://b.example" }],
  [
    "partners://i/ABCD2345?server=http%3A%2F%2F10.0.0.2%3A3000",
    { path: "/app/i/ABCD2345", server: "http://10.0.0.2:3000" },
  ],
  ["partners://i/ABCD2345", { path: "/app/i/ABCD2345" }],
  ["partners://i/ABCD2345?server=ftp://a.example", undefined],
  ["partners://nowhere", undefined],
  ["mailto:mei@example.com", undefined],
])("reads %s", (link, expected) => expect(parseLink(link)).toEqual(expected));

test("a server's address may be typed without its scheme, or pasted as a whole link", () => {
  expect(ServerAddress.parse(" Partners.example.com/i/ABCD2345 ")).toBe("https://partners.example.com");
  expect(ServerAddress.safeParse("not an address").success).toBe(false);
});

test("a conversation's address has its own company's chats beneath it, and needs an account", () => {
  expect(stackAt("/app/c/b/chats/7", true).routes).toMatchObject([
    { name: "Home" },
    { name: "Workspace", params: { companyId: "b", tab: "chats" } },
    { name: "Conversation", params: { companyId: "b", channelId: "7" } },
  ]);
  expect(stackAt("/app/c/b/chats/7", false)).toBeUndefined();
});
