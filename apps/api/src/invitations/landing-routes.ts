import { InvitationCode } from "@partners/contracts/invitations";
import { found } from "../http/refusal";
import { router } from "../http/router";
import { brokenLinkPage, landingPage, landingPolicy } from "./landing-page";

export const landingRoutes = router();

landingRoutes.get("/i/:code", (c) => {
  // Mail programs take the full stop of a sentence into a link.
  const { data: code } = InvitationCode.safeParse(c.req.param("code").replace(/[.,)>]{1,3}$/, ""));
  c.header("content-security-policy", landingPolicy);
  return code ? c.html(landingPage(c.env.publicUrl, code)) : c.html(brokenLinkPage(c.env.publicUrl), 404);
});

landingRoutes.get("/.well-known/apple-app-site-association", (c) => {
  const appId = found(c.env.settings.IOS_APP_ID, "iOS app");
  return c.json({ applinks: { details: [{ appIDs: [appId], components: [{ "/": "/i/*" }, { "/": "/app/*" }] }] } });
});

landingRoutes.get("/.well-known/assetlinks.json", (c) => {
  const { ANDROID_PACKAGE, ANDROID_CERT_SHA256 } = c.env.settings;
  const target = {
    namespace: "android_app",
    package_name: found(ANDROID_PACKAGE, "Android app"),
    sha256_cert_fingerprints: found(ANDROID_CERT_SHA256, "Android app"),
  };
  return c.json([{ relation: ["delegate_permission/common.handle_all_urls"], target }]);
});
