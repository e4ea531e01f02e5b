// Writes the service worker that lets the web app start while the server is out of reach.
import { generateSW } from "workbox-build";

await generateSW({
  globDirectory: "dist",
  globPatterns: ["index.html", "icon.png", "_expo/**/*.{js,css}", "assets/assets/**"],
  // The HEIC converter is large, and only for those who pick such a photo.
  globIgnores: ["**/heic*"],
  maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
  swDest: "dist/worker.js",
  navigateFallback: "index.html",
  navigateFallbackAllowlist: [/^\/app\//],
  // A new version is fetched in the background, and shown at the next start.
  skipWaiting: true,
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});
