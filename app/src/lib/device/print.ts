import { Capacitor } from '@capacitor/core';

/** The native apps' web views ignore `window.print()`, so their screens send the user to a browser. */
export const canPrint = (): boolean => !Capacitor.isNativePlatform();

export interface Paper {
  /** As in `@page`, such as `A4 landscape` or `105mm 148mm`. By default the printer's. */
  size?: string;
  margin?: string;
}

const COPY_ID = 'print-copy';

/** Ionic fixes the body to the window's size, which would cut the print after one page. */
const stylesFor = ({ size = 'auto', margin = '15mm' }: Paper): string => `
  #${COPY_ID} { display: none; }
  @page { size: ${size}; margin: ${margin}; }
  @media print {
    html, body {
      position: static !important; overflow: visible !important; contain: none !important;
      height: auto !important; max-height: none !important; transform: none !important;
      background: #fff !important; color-scheme: light !important;
    }
    body > :not(#${COPY_ID}) { display: none !important; }
    #${COPY_ID} {
      display: block; color: #000; print-color-adjust: exact; -webkit-print-color-adjust: exact;
      --ground: #fff; --sunken: #eef1f4; --rule: #bbb; --ink: #000; --muted: #444;
      --accent: var(--accent-on-light);
    }
  }`;

/** Opens the print dialog with a copy of `element` alone, dark on white. The original may be inside a hidden parent. */
export async function printElement(element: HTMLElement, paper: Paper = {}): Promise<void> {
  document.getElementById(COPY_ID)?.remove();
  const copy = Object.assign(document.createElement('div'), { id: COPY_ID });
  const style = Object.assign(document.createElement('style'), { textContent: stylesFor(paper) });
  copy.append(style, element.cloneNode(true));
  document.body.append(copy);
  await Promise.allSettled([...copy.querySelectorAll('img')].map((image) => image.decode()));
  window.print();
  // On phones `print` returns while the dialog still reads the page, so the copy stays until the user is back.
  for (const event of ['pointerdown', 'keydown'])
    addEventListener(event, () => copy.remove(), { once: true });
}
