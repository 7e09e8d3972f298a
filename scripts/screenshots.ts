// Pictures of the built app with the sample forum. `--help` lists the options.
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium, type Page } from '@playwright/test';
import { Command } from 'commander';
import { launchOptions } from '../test/browser/support/chromium';
import { newDevice } from '../test/browser/support/open-app';
import { startForum } from '../test/support/forum';

type Options = Record<'as' | 'size' | 'scheme' | 'mode' | 'text' | 'locale' | 'out', string>;

const command = new Command('screenshots')
  .argument('<screens...>', 'a path, then any texts to tap: "/agenda > Opening keynote > Join live"')
  .option('--as <who>', 'participant, speaker, organiser or nobody', 'participant')
  .option('--size <list>', 'such as 360x640,1440x900', '390x844')
  .option('--scheme <list>', 'light, dark or light,dark', 'light')
  .option('--mode <list>', 'md, ios or md,ios', 'md')
  .option('--text <percent>', 'text size', '100')
  .option('--locale <list>', 'such as ar,de,zh or en-XA', 'en-GB')
  .option('--out <folder>', 'where the pictures go', join(tmpdir(), 'screenshots'))
  .parse();
const options = command.opts<Options>();

async function settle(page: Page): Promise<void> {
  await page.locator('h1, h2').filter({ visible: true }).first().waitFor();
  await page.locator('app-load-state [role=status]').first().waitFor({ state: 'hidden' });
  await page.waitForTimeout(700);
}

async function show(page: Page, screen: string): Promise<void> {
  const [path = '/', ...taps] = screen.split(' > ');
  await page.goto(path);
  await page.addStyleTag({ content: `html { font-size: ${options.text}% }` });
  await settle(page);
  for (const text of taps) {
    await page
      .getByText(text)
      .or(page.getByLabel(text))
      .filter({ visible: true })
      .first()
      .click({ force: true });
    await settle(page);
  }
}

const forum = await startForum({ sample: true });
const browser = await chromium.launch(launchOptions());
try {
  const { organiser, speaker, participants } = forum.sample;
  const email = { organiser, speaker, participant: participants[0] }[options.as]?.email;
  const person = email ? await forum.signIn(email) : forum.nobody;
  const variants = options.size
    .split(',')
    .flatMap((size) =>
      options.scheme
        .split(',')
        .flatMap((scheme) =>
          options.mode
            .split(',')
            .flatMap((mode) => options.locale.split(',').map((locale) => ({ size, scheme, mode, locale }))),
        ),
    );

  for (const { size, scheme, mode, locale } of variants) {
    const [width = 0, height = 0] = size.split('x').map(Number);
    const { page, problems } = await newDevice(browser, person, {
      viewport: { width, height },
      locale,
      colorScheme: scheme === 'dark' ? 'dark' : 'light',
      mode: mode === 'ios' ? 'ios' : 'md',
    });
    page.setDefaultTimeout(15_000);
    for (const screen of command.args) {
      await show(page, screen).catch((error: unknown) => console.error(`${screen}: ${String(error)}`));
      const name = `${screen} ${size} ${scheme} ${mode} ${locale}`.replace(/\W+/g, '-').replace(/^-/, '');
      const path = join(options.out, `${name}.png`);
      await page.screenshot({ path });
      console.log(path);
    }
    for (const problem of problems) console.error(problem);
    await page.context().close();
  }
} finally {
  await browser.close();
  await forum.stop();
}
