import { ensureInstalled } from './lib/install.js';
import { ensureBuilt } from './lib/webBuild.js';

await ensureInstalled();
await ensureBuilt();

// In this process, so that a signal reaches the server and it shuts down cleanly.
process.argv.splice(2, 0, 'serve');
await import('../bin/flashcard-study.js');
