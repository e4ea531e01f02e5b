import { Unreachable } from "@partners/client/errors";
import { unwrap } from "@partners/client/http";
import { CardInput } from "@partners/contracts/card-input";
import { ProfileCard } from "@partners/contracts/cards";
import type { CountryCode } from "libphonenumber-js/min";
import * as z from "zod";
import type { CroppedPhoto } from "../../platform/photos";
import type { Session } from "../../session";
import { countryOf, deviceCountry, formatPhone } from "./phone";

/** Without `bytes`, it is a photo that the server already holds. */
export type DraftPhoto = Pick<CroppedPhoto, "uri"> & Partial<CroppedPhoto>;

export interface CardDraft {
  displayName: string;
  title: string;
  email: string;
  phone: string;
  country: CountryCode;
}

/** The server's own rules, applied once the phone number has its country code. */
export const CardDraft = z
  .custom<CardDraft>()
  .transform(({ country, phone, ...rest }): z.input<typeof CardInput> => ({
    ...rest,
    phone: formatPhone(phone, country),
  }))
  .pipe(CardInput);

export const draftOf = (card?: ProfileCard): CardDraft => ({
  displayName: card?.displayName ?? "",
  title: card?.title ?? "",
  email: card?.email ?? "",
  phone: formatPhone(card?.phone ?? ""),
  country: countryOf(card?.phone ?? "") ?? deviceCountry(),
});

export const photoOf = (card?: ProfileCard): DraftPhoto | null => (card?.photoUrl ? { uri: card.photoUrl } : null);

async function download(uri: string): Promise<ArrayBuffer> {
  const response = await fetch(uri).catch((cause: unknown) => Promise.reject(new Unreachable(cause)));
  if (!response.ok) throw new Error("The copied photo is no longer there. Choose the photo again.");
  return response.arrayBuffer();
}

/** Leaves the photo alone if it is undefined. A copied one is uploaded anew, so that the cards share no address. */
export async function saveCard(
  { api }: Session,
  companyId: string,
  json: CardInput,
  photo: DraftPhoto | null | undefined,
): Promise<ProfileCard> {
  const { card } = api.companies[":id"];
  const param = { id: companyId };
  const body = photo && (photo.bytes ?? (await download(photo.uri)));
  const saved = await unwrap(card.$put({ param, json }), ProfileCard);
  if (body === undefined) return saved;
  const headers = { "content-type": "application/octet-stream" };
  return unwrap(
    body ? card.photo.$put({ param }, { headers, init: { body } }) : card.photo.$delete({ param }),
    ProfileCard,
  );
}
