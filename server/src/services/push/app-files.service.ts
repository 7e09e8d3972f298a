import type { FastifyInstance } from 'fastify';
import type { Forum } from '@core/types/api/forum';
import { notFound } from '@core/types/errors';
import { CONSOLE_COLOUR, drawIcon } from '../../lib/images/app-icon';
import { perContext, type Context } from '../../lib/runtime/context';
import { hashSecret } from '../../lib/crypto/ids';
import { appleAssociation, assetLinks } from '../../utils/push/app-associations';
import { findForum } from '../forum/forum.service';
import { readImage } from '../images/images.service';

const ICONS = {
  '192.png': { size: 192, fill: 0.72 },
  '512.png': { size: 512, fill: 0.72 },
  // A square of this size fits inside a maskable icon's safe zone.
  'maskable.png': { size: 512, fill: 0.56 },
  'apple.png': { size: 180, fill: 0.68 },
};
const BEFORE_SET_UP = { name: 'Conference', logoUrl: null, accentColor: '#0a6cdb', locales: ['en'] };

type Brand = Pick<Forum, keyof typeof BEFORE_SET_UP>;

const brandOf = async (ctx: Context): Promise<Brand> => (await findForum(ctx)) ?? BEFORE_SET_UP;
const versionOf = ({ logoUrl, accentColor }: Brand): string => hashSecret(logoUrl + accentColor).slice(0, 8);

const drawn = perContext(() => new Map<string, { version: string; png: Promise<Buffer> }>());

async function icon(ctx: Context, name: keyof typeof ICONS): Promise<Buffer> {
  const brand = await brandOf(ctx);
  const version = versionOf(brand);
  const kept = drawn(ctx).get(name);
  if (kept?.version === version) return kept.png;

  const logoId = brand.logoUrl?.split('/').at(-1);
  const logo = logoId ? await readImage(ctx, logoId) : null;
  // The header's background colour, on which the organisers have already seen their logo.
  const png = drawIcon({ ...ICONS[name], logo, ground: CONSOLE_COLOUR, accent: brand.accentColor });
  drawn(ctx).set(name, { version, png });
  return png;
}

function manifest(brand: Brand): object {
  const entry = (name: keyof typeof ICONS, purpose: string): object => ({
    // Browsers fetch an installed app's icon again only when its address changes.
    src: `/icons/${name}?v=${versionOf(brand)}`,
    sizes: `${ICONS[name].size}x${ICONS[name].size}`,
    type: 'image/png',
    purpose,
  });
  return {
    id: '/',
    // The only text is the forum's name, which is in its first language.
    lang: brand.locales[0],
    dir: 'auto',
    name: brand.name,
    short_name: brand.name,
    start_url: '/',
    scope: '/',
    display: 'standalone',
    theme_color: CONSOLE_COLOUR,
    background_color: CONSOLE_COLOUR,
    icons: [entry('192.png', 'any'), entry('512.png', 'any'), entry('maskable.png', 'maskable')],
  };
}

/** What phones fetch to install the web app, and to let the native apps open the forum's links. */
export function serveAppFiles(ctx: Context, http: FastifyInstance): void {
  const serve = (path: string, type: string, content: () => unknown): void =>
    void http.get(path, async (_request, reply) => {
      const body = await content();
      if (!body) throw notFound('file');
      return reply.type(type).header('cache-control', 'no-cache').send(body);
    });
  const { iosAppId, androidApp } = ctx.settings;

  serve('/manifest.webmanifest', 'application/manifest+json', async () => manifest(await brandOf(ctx)));
  for (const name of Object.keys(ICONS) as (keyof typeof ICONS)[]) {
    serve(`/icons/${name}`, 'image/png', () => icon(ctx, name));
  }
  serve(
    '/.well-known/apple-app-site-association',
    'application/json',
    () => iosAppId && appleAssociation(iosAppId),
  );
  serve('/.well-known/assetlinks.json', 'application/json', () => androidApp && assetLinks(androidApp));
}
