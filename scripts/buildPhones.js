// Compiles the iOS and Android bundles to Hermes bytecode, which needs neither platform's SDK.
import { ensureInstalled } from './lib/install.js';
import { runExpo } from './lib/run.js';

await ensureInstalled();
await runExpo(['export', '-p', 'ios', '-p', 'android', '--output-dir', '.cache/phones'], {
  // These bundles are only a check, so any address will do.
  EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? 'https://flashcards.example',
});
