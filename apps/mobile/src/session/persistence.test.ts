import AsyncStorage from "@react-native-async-storage/async-storage";
import * as z from "zod";
import { persistCache } from "./persistence";
import { accountKey, companyKey, createQueryClient } from "./queries";
import { DeviceStorage } from "./storage";

const DAY = 24 * 60 * 60 * 1000;
const storage = () => new DeviceStorage().account("https://a.example", "mei");

/** What a new start finds of a cache that `fill` wrote. */
async function afterRestart(fill) {
  const [before, after] = [createQueryClient(), createQueryClient()];
  await fill(before);
  await persistCache(before, storage()).save();
  const life = new AbortController();
  await persistCache(after, storage()).start(life.signal);
  life.abort();
  return after;
}

beforeEach(() => AsyncStorage.clear());

test("lists are kept for weeks, a paged one by its first page, and other keys not at all", async () => {
  const cache = await afterRestart((client) => {
    client.setQueryData(companyKey("a", "recent"), "kept", { updatedAt: Date.now() - 30 * DAY });
    client.setQueryData(companyKey("a", "ancient"), "dropped", { updatedAt: Date.now() - 90 * DAY });
    client.setQueryData(companyKey("a", "paged"), { pages: ["newest", "older"], pageParams: [null, "x"] });
    client.setQueryData(["link"], "dropped");
  });
  expect(new Set(cache.getQueriesData({}).map(([, data]) => data))).toEqual(
    new Set(["kept", { pages: ["newest"], pageParams: [null] }]),
  );
});

test("a list whose last refresh failed is still stored", async () => {
  const queryKey = accountKey("companies");
  const cache = await afterRestart(async (client) => {
    client.setQueryData(queryKey, "good");
    await client.prefetchQuery({ queryKey, staleTime: 0, queryFn: () => Promise.reject(new Error("offline")) });
  });
  expect(cache.getQueryState(queryKey)).toMatchObject({ data: "good", status: "success", error: null });
});

test("the store stays within Android's limits, dropping the least recent lists and never home", async () => {
  const cache = await afterRestart((client) => {
    client.setQueryData(accountKey("companies"), "home", { updatedAt: Date.now() - DAY });
    client.setQueryData(companyKey("a", "huge"), "字".repeat(800_000));
    for (let n = 0; n < 40; n++)
      client.setQueryData(companyKey("a", n), "字".repeat(100_000), { updatedAt: Date.now() - n * 1000 });
  });
  const sizes = (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(([, text]) =>
    Buffer.byteLength(text),
  );
  expect(Math.max(...sizes)).toBeLessThan(2_000_000);
  expect(sizes.reduce((a, b) => a + b)).toBeLessThan(5_500_000);
  expect(cache.getQueryData(accountKey("companies"))).toBe("home");
  expect([0, 39].map((n) => cache.getQueryData(companyKey("a", n)) !== undefined)).toEqual([true, false]);
});

test("a purged company takes no late write, and its neighbours keep theirs", async () => {
  const account = storage();
  await Promise.all(["a", "ab"].map((id) => account.company(id).set("draft", id)));
  await account.company("a").purge();
  await account.company("a").set("draft", "saved by a closing screen");
  expect([...(await account.find(/draft$/, z.string())).values()]).toEqual(["ab"]);
});
