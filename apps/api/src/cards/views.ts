import type { ProfileCard } from "@partners/contracts/cards";
import type { Parts } from "../parts";
import { imageUrl } from "../storage/images";
import type { CardRow } from "./schema";

export const cardView = (parts: Parts, card: CardRow): ProfileCard => ({
  id: card.id,
  companyId: card.companyId,
  displayName: card.displayName,
  title: card.title,
  email: card.email,
  phone: card.phone,
  photoUrl: imageUrl(parts, card.photoKey),
  staff: card.staff,
  updatedAt: card.updatedAt.toISOString(),
});

export const ownCardView = (parts: Parts, card: CardRow): ProfileCard => ({
  ...cardView(parts, card),
  userId: card.userId,
});
