import AsyncStorage from "@react-native-async-storage/async-storage";
import type * as z from "zod";

/** The version of everything that the device stores. A change of format moves the old keys; it never drops them. */
const ROOT = "partners/1/";

/** A stored value that no longer fits its schema reads as missing. */
function parse<Value>(text: string | null, schema: z.ZodType<Value>): Value | undefined {
  try {
    return text === null ? undefined : schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** JSON values under one prefix of the device's storage. */
export class DeviceStorage {
  private readonly prefix: string;
  /** Prefixes that were purged. A screen that saves as it closes must not bring their data back. */
  private readonly sealed: Set<string>;

  constructor(prefix: string = ROOT, sealed: Set<string> = new Set()) {
    this.prefix = prefix;
    this.sealed = sealed;
  }

  /** The part that belongs to one person on one server. */
  account(server: string, userId: string): DeviceStorage {
    return new DeviceStorage(`${this.prefix}${encodeURIComponent(server)}/${userId}/`);
  }

  /** The part of an account that is purged when the person leaves this company. */
  company(companyId: string): DeviceStorage {
    return new DeviceStorage(`${this.prefix}${companyPrefix(companyId)}`, this.sealed);
  }

  async get<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | undefined> {
    return parse(await AsyncStorage.getItem(this.prefix + key), schema);
  }

  /** The values whose keys match, also those inside companies, by their keys from here. */
  async find<Value>(keys: RegExp, schema: z.ZodType<Value>): Promise<Map<string, Value>> {
    const chosen = (await this.keys()).filter((key) => keys.test(key.slice(this.prefix.length)));
    const found = new Map<string, Value>();
    for (const [key, text] of await AsyncStorage.multiGet(chosen)) {
      const value = parse(text, schema);
      if (value !== undefined) found.set(key.slice(this.prefix.length), value);
    }
    return found;
  }

  async set(key: string, value: unknown): Promise<void> {
    const fullKey = this.prefix + key;
    if ([...this.sealed].some((prefix) => fullKey.startsWith(prefix))) return;
    await AsyncStorage.setItem(fullKey, JSON.stringify(value));
  }

  remove(key: string): Promise<void> {
    return AsyncStorage.removeItem(this.prefix + key);
  }

  /** Removes everything here, and ignores writes until `reopen`. */
  async purge(): Promise<void> {
    this.sealed.add(this.prefix);
    const keys = await this.keys();
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  }

  reopen(): void {
    this.sealed.delete(this.prefix);
  }

  private async keys(): Promise<string[]> {
    return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(this.prefix));
  }
}

export const companyPrefix = (companyId: string): string => `company/${companyId}/`;
