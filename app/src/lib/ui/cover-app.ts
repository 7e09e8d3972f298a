/** Puts one line in the place of every screen, for the time that a slow network takes to load the next page. */
export function coverApp(text: string): void {
  for (const child of document.querySelectorAll<HTMLElement>('body > *')) child.style.display = 'none';
  const line = Object.assign(document.createElement('p'), { textContent: text, role: 'status' });
  line.style.cssText = 'position: fixed; inset: 0; display: grid; place-items: center';
  document.body.append(line);
}
