const SOUND = /\[sound:([^[\]]*)\]/g;

/** Parts the `text` of an Anki field from the `sounds` that it names. */
export function withoutSounds(field) {
  const sounds = [];
  const text = field.replace(SOUND, (_, name) => {
    sounds.push(name);
    return '';
  });
  return { text, sounds };
}
