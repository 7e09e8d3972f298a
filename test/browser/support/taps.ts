import { expect, type Locator, type Page } from '@playwright/test';

/** Nothing on the page is ignoring taps. */
export const settled = (page: Page) => expect(page.locator('[data-settling], .tap-shield')).toHaveCount(0);

export async function centreOf(control: Locator) {
  await control.scrollIntoViewIfNeeded();
  await settled(control.page());
  const { x, y, width, height } = (await control.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/**
 * Does `cause`, and taps whatever is then at the control's place: 200 ms after a tap on the control, or
 * 100 ms after the control has left. The page times that tap, so that a busy machine cannot make it late.
 */
export async function tapAgain(control: Locator, after: 'tap' | 'leaving', cause: () => Promise<unknown>) {
  const place = await centreOf(control);
  const armed = await control.evaluateHandle(
    (element, { after, x, y }) => ({
      tapped: new Promise<void>((resolve) => {
        const tap = () => {
          const init = { bubbles: true, cancelable: true, composed: true, detail: 1, clientX: x, clientY: y };
          let target = document.elementFromPoint(x, y);
          target = target?.shadowRoot?.elementFromPoint(x, y) ?? target;
          target?.dispatchEvent(new MouseEvent('click', init));
          resolve();
        };
        if (after === 'tap')
          return addEventListener('click', () => setTimeout(tap, 200), { capture: true, once: true });
        const observer = new MutationObserver(() => {
          if (element.isConnected) return;
          observer.disconnect();
          setTimeout(tap, 100);
        });
        observer.observe(document.body, { childList: true, subtree: true });
      }),
    }),
    { after, ...place },
  );
  await cause();
  await armed.evaluate(({ tapped }) => tapped);
  await settled(control.page());
}

export async function doubleTap(control: Locator) {
  const { x, y } = await centreOf(control);
  await tapAgain(control, 'tap', () => control.page().mouse.click(x, y));
}
