import { unwrap } from "@partners/client/http";
import { closeCodes } from "@partners/contracts/events";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { http, HttpResponse } from "msw";
import { reloadCompanies } from "../session";
import { credentials, killApp, launchApp, launchSignedIn, serve, standIn, storedText } from "../testing/app";
import { aCompany } from "../testing/fixtures";
import { phone, tapLink } from "../testing/phone";

const count = (request) => standIn.requests.filter((made) => made === request).length;
const press = async (name) => fireEvent.press(await screen.findByRole("button", { name }));
const signInScreen = () => screen.findByRole("heading", { name: "Sign in" });

async function signIn(password = credentials.password) {
  standIn.passwords.set(credentials.email, credentials.password);
  fireEvent.changeText(await screen.findByLabelText("E-mail"), credentials.email);
  fireEvent.changeText(screen.getByLabelText("Password"), password);
  await press("Sign in");
}

describe("signing in", () => {
  test("a wrong password shows inline; the right one leads to Companies, with the token only in the keychain", async () => {
    await launchApp();
    await signIn("not the password");
    await screen.findByText("Wrong e-mail or password");
    await signIn();
    await screen.findByText(/No companies yet/);
    expect([...phone.keychain.values()]).toEqual(["refresh-1"]);
    expect(await storedText()).not.toMatch(/refresh-1|access-1/);
  });

  test("without a network it says so inline and does not retry", async () => {
    standIn.online = false;
    await launchApp();
    await signIn();
    await screen.findByText(/Can't reach the server/);
    expect(standIn.requests).toEqual(["POST /auth/login"]);
  });
});

describe("tokens", () => {
  test("requests that meet an expired token share one refresh", async () => {
    const { session } = await launchSignedIn();
    standIn.accessTokens.clear();
    await act(() => Promise.all([1, 2, 3].map(() => unwrap(session.api.companies.$get({ query: {} })))));
    expect(count("POST /auth/refresh")).toBe(1);
    expect([...phone.keychain.values()]).toEqual(["refresh-2"]);
  });

  test("a rejected refresh returns to Sign-in and empties the device", async () => {
    standIn.companies = [aCompany("Acme")];
    await launchSignedIn();
    standIn.accessTokens.clear();
    standIn.refreshTokens.clear();
    act(() => standIn.bus.disconnect(closeCodes.signedOut));
    await signInScreen();
    expect(count("POST /auth/refresh")).toBe(1);
    expect(await storedText()).not.toMatch(/acme/i);
  });

  test("a failing server signs nobody out: the list stays, under the offline banner, until it recovers", async () => {
    standIn.companies = [aCompany("Acme")];
    const { session } = await launchSignedIn();
    standIn.accessTokens.clear();
    let failing = true;
    serve(http.post("*/auth/refresh", () => (failing ? new HttpResponse(null, { status: 503 }) : undefined)));
    await act(() => reloadCompanies(session));
    await screen.findByText(/You're offline/);
    expect(screen.getByText("Acme")).toBeOnTheScreen();
    failing = false;
    await waitFor(() => expect(screen.queryByText(/You're offline/)).toBeNull());
  });

  test("the app starts from its cache with the server out of reach", async () => {
    standIn.companies = [aCompany("Acme", { unread: 3 })];
    await launchSignedIn();
    await killApp();
    standIn.online = false;
    await launchApp();
    await screen.findByText("Acme");
    await screen.findByText(/You're offline/);
    expect(screen.getByLabelText("3 unread")).toBeOnTheScreen();
  });

  test("signing out offline empties the device at once, and revokes the token at the next start", async () => {
    standIn.companies = [aCompany("Acme")];
    const { accounts } = await launchSignedIn();
    standIn.online = false;
    await act(() => accounts.signOut());
    await signInScreen();
    expect(await storedText()).not.toMatch(/acme|mei/i);
    await waitFor(() => expect(count("POST /auth/logout")).toBe(1));
    await killApp();
    standIn.online = true;
    await launchApp();
    await waitFor(() => expect([standIn.refreshTokens.size, phone.keychain.size]).toEqual([0, 0]));
  });
});

describe("links", () => {
  test("a link opened signed out outlasts a restart, and opens after signing in", async () => {
    standIn.companies = [aCompany("Acme")];
    phone.startLink = "partners://c/acme/settings";
    await launchApp();
    await waitFor(async () => expect(await storedText()).toContain("/c/acme/settings"));
    await killApp();
    await launchApp();
    await signIn();
    await screen.findByText("Leave company");
  });

  test("a link to another server names it and asks first, and no token goes there", async () => {
    const seenThere = [];
    serve(http.all("https://other.example/*", ({ request }) => void seenThere.push(request.url)));
    const { accounts } = await launchSignedIn();
    act(() => tapLink("https://other.example/i/ABCD2345"));
    await screen.findByText(/belongs to other\.example/);
    await press("Cancel");
    expect(accounts.state.getState().session).not.toBeNull();

    act(() => tapLink("partners://i/ABCD2345?server=https%3A%2F%2Fother.example"));
    await press("Use that server");
    await screen.findByText("Server: other.example");
    await screen.findByText(/your link opens next/);
    expect(seenThere).toEqual([]);
  });
});
