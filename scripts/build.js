import { ensureInstalled } from './lib/install.js';
import { buildWeb } from './lib/webBuild.js';

await ensureInstalled();
await buildWeb();
