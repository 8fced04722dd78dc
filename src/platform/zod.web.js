// Zod is a seventh of the first script, and only what changes data needs it. So on the web Metro
// resolves `zod` to this file, which has `z` once the library has arrived. A module runs when it is
// first used, and both the later screens and every write wait for this.

export let z;

export async function loadZod() {
  z = (await import('./zodLibrary.js')).z;
}

export const afterZod = (work) => (value) => (z ? work(value) : loadZod().then(() => work(value)));
