import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { http } from "msw";
import { AppState } from "react-native";
import { launchSignedIn, serve, standIn, storedText } from "../../testing/app";
import { aCard, aCompany } from "../../testing/fixtures";
import { phone } from "../../testing/phone";
import { page } from "../../testing/stand-in";
import * as linked from "../../ui/LinkedText";

const sentAt = new Date().toISOString();
const aMessage = (seq, text, changes = {}) => ({
  id: `m${seq}`,
  clientId: `c${seq}`,
  companyId: "acme",
  channelId: "general",
  seq,
  senderCardId: "sam",
  text,
  attachmentIds: [],
  attachments: [],
  sentAt,
  state: "sent",
  ...changes,
});
const emit = (event) => act(() => standIn.bus.emit(event));
const sends = () => standIn.bus.received.filter((event) => event.type === "message.send");

test("a message notifies, is read on opening, redraws no other row, and a refused reply can be retried", async () => {
  const company = aCompany("Acme", { teams: [{ id: "team", name: "Suppliers" }] });
  const history = [aMessage(1, "First")];
  const channel = {
    id: "general",
    companyId: "acme",
    kind: "team",
    teamId: "team",
    teamIds: ["team"],
    memberIds: [],
    readOnly: false,
    unread: 1,
    readSeq: 0,
    lastMessage: history[0],
    lastActivityAt: sentAt,
  };
  AppState.currentState = "active";
  standIn.companies = [company];
  serve(
    http.get("*/channels", () => page([channel])),
    http.get("*/messages", () => page(history)),
    http.get("*/members", () =>
      page(
        [company.card, aCard("acme", { id: "sam", displayName: "Sam" })].map((card) => ({
          ...card,
          teamIds: ["team"],
        })),
      ),
    ),
  );
  await launchSignedIn();
  emit({ type: "message.new", message: history[0] });
  await waitFor(() =>
    expect([...phone.shown.values()]).toMatchObject([{ content: { title: "Acme: Sam", body: "First" } }]),
  );

  fireEvent.press(await screen.findByText("Acme"));
  fireEvent.press(await screen.findByText("Chats"));
  fireEvent.press(await screen.findByText("Sam: First"));
  await screen.findByText("First");
  await waitFor(() => expect(standIn.bus.received).toContainEqual({ type: "read", channelId: "general", seq: 1 }));

  const drawn = jest.spyOn(linked, "LinkedText");
  emit({ type: "message.new", message: aMessage(2, "Second") });
  await screen.findByText("Second");
  expect(new Set(drawn.mock.calls.map(([props]) => props.text))).toEqual(new Set(["Second"]));

  fireEvent.changeText(screen.getByLabelText("Message"), "My reply");
  fireEvent.press(screen.getByLabelText("Send"));
  await waitFor(() => expect(sends()).toMatchObject([{ text: "My reply", cardId: company.card.id }]));
  const error = { code: "not_found", message: "Chat not found" };
  emit({ type: "message.state", clientId: sends()[0].clientId, state: "failed", error });
  await screen.findByText("Failed to send. Chat not found");
  expect(await storedText()).toContain("My reply");
  fireEvent.press(screen.getByText("Retry"));
  await waitFor(() => expect(sends()).toEqual([sends()[0], sends()[0]]));
  expect(screen.queryByText(/^Failed to send/)).toBeNull();
});
