// npm runs this after installing the project's own packages, before packing it, and when it is
// installed from git. Only the last two need the web app built.
import path from 'node:path';
import { ensureInstalled, markInstalled } from './lib/install.js';
import { ROOT } from './lib/run.js';
import { ensureBuilt } from './lib/webBuild.js';

const command = process.env.npm_command;
const project = process.env.npm_config_local_prefix ?? ROOT;
const isOwnInstall = path.relative(ROOT, project) === '' && !['pack', 'publish'].includes(command);

if (isOwnInstall) {
  markInstalled();
} else {
  await ensureInstalled();
  await ensureBuilt();
}
