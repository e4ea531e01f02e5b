import { getLocales } from "expo-localization";
import { type CountryCode, isSupportedCountry, parsePhoneNumberFromString } from "libphonenumber-js/min";

export function deviceCountry(): CountryCode {
  const region = getLocales()[0].regionCode ?? "";
  return isSupportedCountry(region) ? region : "US";
}

/** The country of a number that was typed with its country code. */
export const countryOf = (typed: string): CountryCode | undefined => parsePhoneNumberFromString(typed)?.country;

/** A number as it is dialled in `country`, spelled for any other. What is no number stays as typed. */
export const formatPhone = (typed: string, country?: CountryCode): string =>
  parsePhoneNumberFromString(typed, { defaultCountry: country, extract: false })?.formatInternational() ?? typed;
