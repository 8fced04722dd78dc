import path from 'node:path';
import { generateSW } from 'workbox-build';

// Large, and of use to few: the language detector, and the code for packages, workbooks and backups.
// Expo names a script after the file that `import()` asks for.
const CACHED_AT_FIRST_USE = ['tinyld', 'zip', 'openPackage', 'openWorkbook', 'libraryBackup'];

/** Writes the worker that keeps one whole version of the app on the device. It never caches /api. */
export async function writeServiceWorker(webRoot) {
  const { warnings } = await generateSW({
    swDest: path.join(webRoot, 'service-worker.js'),
    globDirectory: webRoot,
    // Expo keeps an asset's source path, and the icon font's passes through a hidden folder.
    globPatterns: ['**/*.{html,js,wasm,ttf,woff2,svg,webmanifest}', 'assets/.cache/**/*.ttf'],
    globIgnores: CACHED_AT_FIRST_USE.map((name) => `**/${name}*.js`),
    runtimeCaching: [
      {
        urlPattern: /\/_expo\/static\//,
        handler: 'CacheFirst',
        options: {
          cacheName: 'first-use',
          expiration: { maxEntries: 2 * CACHED_AT_FIRST_USE.length },
        },
      },
    ],
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    // These have a hash in their name, so the copy that the page just loaded will do.
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(api|health)([/?]|$)/],
    // The first worker takes over at once. A later one waits: see src/platform/offlineCopy.web.js.
    clientsClaim: true,
    skipWaiting: false,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
