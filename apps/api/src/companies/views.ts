import type { CompanyProfile } from "@partners/contracts/companies";
import type { Parts } from "../parts";
import { imageUrl } from "../storage/images";
import type { companies } from "./schema";

export const companyProfileView = (parts: Parts, company: typeof companies.$inferSelect): CompanyProfile => ({
  id: company.id,
  name: company.name,
  logoUrl: imageUrl(parts, company.logoKey),
});
