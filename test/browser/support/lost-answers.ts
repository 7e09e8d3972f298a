import type { Page } from '@playwright/test';

/** A network that loses the answers to sends: the calls and events that carry a `clientId`. */
export class LostAnswers {
  /** `answer` lets a send reach the server and cuts its answer; `request` drops it on the way there. */
  loses: 'answer' | 'request' | undefined;
  private page!: Page;

  /** With `outOfReach`, the app cannot ask what happened until `pressInReach`, on this and every later load. */
  constructor(private readonly outOfReach = false) {}

  readonly prepare = async (page: Page) => {
    this.page = page;
    await page.route(
      ({ pathname }) => /^\/api\/(?!sends\/|out-of-reach)/.test(pathname),
      async (route) => {
        const { loses } = this;
        const request = route.request();
        const isSend = request.postData()?.includes('"clientId"') || request.url().endsWith('/with-image');
        if (!loses || !isSend) return route.fallback();
        this.loses = undefined;
        if (loses === 'answer') await route.fetch();
        await route.abort('connectionreset');
      },
    );
    await page.routeWebSocket(/socket\.io/, (device) => {
      const server = device.connectToServer();
      server.onMessage((frame) => {
        // Socket.IO frames an acknowledgement as `43`, its number and its payload.
        const isAnswer = this.loses === 'answer' && String(frame).startsWith(`43${awaited}[`);
        if (!isAnswer) return device.send(frame);
        this.loses = undefined;
        void device.close();
      });
      let awaited: string | undefined;
      device.onMessage((frame) => {
        awaited = /^42(\d+)\["chat:send"/.exec(String(frame))?.[1] ?? awaited;
        server.send(frame);
      });
    });
    if (this.outOfReach) await page.addInitScript(misdirectQuestions);
  };

  /** Ends the outage in the same task as the tap, so that no periodic check can come between. */
  async pressInReach(button: ReturnType<Page['locator']>) {
    await button.click({ trial: true });
    await button.evaluate((element: HTMLElement) => {
      Object.assign(window, { inReach: true });
      element.click();
    });
  }

  async restoreReach() {
    await this.page.evaluate(() => Object.assign(window, { inReach: true }) && undefined);
  }
}

function misdirectQuestions() {
  const { open } = XMLHttpRequest.prototype;
  XMLHttpRequest.prototype.open = function (this: XMLHttpRequest, method: string, url: string | URL) {
    const lost = String(url).endsWith('/sends/settle') && !('inReach' in window);
    open.call(this, method, lost ? '/api/out-of-reach' : url, true);
  };
}

/** The drafts and unanswered sends that the device has stored. */
export const storedSends = (page: Page) =>
  page.evaluate(() => Object.keys(localStorage).filter((key) => /:(draft|send):/.test(key)));
