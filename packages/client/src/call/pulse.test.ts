import { afterEach, expect, jest, test } from "bun:test";
import { watchPulse } from "./pulse";

afterEach(() => void jest.useRealTimers());

/** Each text is one connection, a character to a beat: "#" where something arrives. Gives the verdict of each beat. */
async function verdicts(...traffic: string[]) {
  jest.useFakeTimers();
  const said = [];
  const connections = traffic.map((beats) => ({
    getStats: async () => [{ type: "candidate-pair", bytesReceived: beats.slice(0, said.length).split("#").length }],
  }));
  const stop = watchPulse({
    connections: () => connections,
    onQuiet: () => said.splice(-1, 1, "q"),
    onSilent: () => said.splice(-1, 1, "S"),
  });
  while (said.length < 12) {
    said.push(".");
    jest.advanceTimersByTime(500);
    await new Promise((resolve) => setImmediate(resolve));
  }
  stop();
  return said.join("");
}

test.each([
  ["traffic that stops", ["####........", "####........"], "......q..S.."],
  ["a muted listener", ["##..........", "############"], "............"],
  ["gaps just short of silence", ["##.....#...."], "....q.....q."],
  ["nothing expected", [], "............"],
])("%s", async (_name, traffic, expected) => {
  expect(await verdicts(...traffic)).toBe(expected);
});
