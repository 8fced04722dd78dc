const region = document.createElement('div');
region.setAttribute('aria-live', 'polite');
region.style.cssText =
  'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';
document.body.append(region);

/** Says a message to screen readers. A new node each time makes a repeated message heard. */
export function announce(message) {
  const line = document.createElement('p');
  line.textContent = message;
  region.append(line);
  setTimeout(() => line.remove(), 1000);
}
