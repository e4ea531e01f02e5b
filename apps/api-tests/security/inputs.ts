import * as fc from "fast-check";

const DEPTH = 20_000;
/** Values that only exist as JSON text. */
const RAW = { "<deep array>": "[".repeat(DEPTH) + "]".repeat(DEPTH), "<infinite>": "1e999", "<minus zero>": "-0" };
RAW["<deep object>"] = `${'{"a":'.repeat(DEPTH)}1${"}".repeat(DEPTH)}`;

export const toJson = (value) =>
  JSON.stringify(value)?.replaceAll(/"(<[a-z ]+>)"/g, (quoted, name) => RAW[name] ?? quoted);

const oddTexts = [
  ["", " ", "\0", "a\0b", "\ud800", "x\udfffy", "\u202e", "a\r\nb", "👩‍👩‍👧‍👦", "İß", `e${"\u0301".repeat(500)}`],
  ["%", "_", "\\", "'", '"', "{a,b}", "$1", "NULL", "__proto__", "constructor", "../..", "x".repeat(3000)],
].flat();
const oddTimes = [
  ["0000-00-00T00:00:00Z", "0001-01-01T00:00:00Z", "1970-01-01T00:00:00+23:59", "2999-12-31T23:59:59-23:59"],
  ["2031-02-30T00:00:00Z", "2031-01-01T23:59:60Z", `2031-01-01T00:00:00.${"9".repeat(300)}Z`, "2031-01-01T00:00Z"],
  ["2031-01-01T00:00:00+16:00", "+275760-09-13T00:00:00Z", "2031-01-01", "infinity"],
].flat();
const oddNumbers = [0, -1, 0.5, 2 ** 15, 2 ** 31, 2 ** 53 - 1, -(2 ** 53) + 1, 1e308, 5e-324, "<infinite>"];
const wrongTypes = [null, true, 7, "text", [], {}, [null], [[]], { length: 1e9 }, { toString: 1 }, ...Object.keys(RAW)];

const toCursor = (key) => Buffer.from(toJson(key)).toString("base64url");
const oneOf = (values) => fc.constantFrom(...values);
const anythingOdd = oneOf([...oddTexts, ...oddTimes, ...oddNumbers, ...wrongTypes]);
const sortKey = fc.oneof(oneOf(oddTexts), oneOf(oddTimes), oneOf(oddNumbers), oneOf([true, "2031-01-01T00:00:00Z"]));
const oddCursor = fc
  .oneof(
    sortKey,
    fc.tuple(sortKey),
    fc.tuple(sortKey, fc.constant("id")),
    fc.tuple(sortKey, sortKey, fc.constant("id")),
  )
  .map(toCursor);

/** Cursors of the right shape, with keys at the edge of what a column holds. */
export const edgeCursors = [oddTimes[3], oddTimes[6], "\0", 2 ** 53 - 1].map((key) => toCursor([key, "id"]));

function wellFormed(schema, name, known, oddness) {
  const inner = (part, partName = name) => inputFor(part, partName, known, oddness);
  const choices = schema.oneOf ?? schema.anyOf;
  if ("const" in schema) return fc.constant(schema.const);
  if (schema.enum) return oneOf(schema.enum);
  if (choices) return fc.oneof(...choices.map((choice) => inner(choice)));
  switch ([schema.type].flat()[0]) {
    case "object": {
      const fields = Object.entries(schema.properties ?? {}).map(([key, part]) => [key, inner(part, key)]);
      return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
    }
    case "array": {
      if (schema.prefixItems) return fc.tuple(...schema.prefixItems.map((part) => inner(part)));
      const minLength = schema.minItems ?? 0;
      return fc.array(inner(schema.items), { minLength, maxLength: Math.min(schema.maxItems ?? 9, minLength + 2) });
    }
    case "integer":
    case "number": {
      const [min, max] = [schema.minimum ?? 0, schema.maximum ?? 100];
      return oneOf([min, max, Math.min(max, Math.max(min, 0) + 1)]);
    }
    case "boolean":
      return fc.boolean();
    case "null":
      return fc.constant(null);
  }
  const real = known[name] ?? known[name.replace(/s$/, "")];
  if (real) return oneOf([real].flat());
  if (schema.format === "uuid") return fc.uuid();
  if (schema.format === "date-time") return oneOf([1, 30].map((days) => new Date(Date.now() + days * 864e5).toJSON()));
  return oneOf(["Supply", "Zoë O'Neil", "供应商 🚚", "<b>=1+1</b>", "x".repeat(schema.maxLength ?? 1)]);
}

function malformed(schema, name) {
  if (name === "cursor") return oddCursor;
  if (schema.format === "date-time") return oneOf(oddTimes);
  const type = [schema.type].flat()[0];
  return oneOf({ string: oddTexts, integer: oddNumbers, number: oddNumbers }[type] ?? wrongTypes);
}

/**
 * Values for a JSON schema, of which each part is odd `oddness` times in twenty.
 * `known` has real values by field name, so that a request gets past the look-ups and into the work.
 */
function inputFor(schema, name, known, oddness) {
  return fc.oneof(
    { weight: 3 * (20 - oddness), arbitrary: wellFormed(schema, name, known, oddness) },
    { weight: name === "cursor" ? 600 : 2 * oddness, arbitrary: malformed(schema, name) },
    { weight: oddness, arbitrary: anythingOdd },
  );
}

/** A quarter are wholly well-formed. FUZZ_SEED and FUZZ_RUNS make another or a longer search. */
export async function samples(schema, known) {
  const [seed, runs] = [Number(process.env.FUZZ_SEED ?? 8), Number(process.env.FUZZ_RUNS ?? 16)];
  const take = (oddness, share) =>
    fc.sample(inputFor(schema, "", known, oddness), { seed, numRuns: Math.ceil(runs * share), unbiased: true });
  return [...(await take(3, 0.75)), ...(await take(0, 0.25))];
}
