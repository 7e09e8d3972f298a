import type { Context } from '../../lib/runtime/context';
import { encodeImage } from '../../lib/images/images';
import { replaceLogo } from './forum.service';

const SAILS = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 256 256">
<rect width="256" height="256" fill="#0a6cdb"/>
<path d="M136 36v128h72zM120 76v88H60z" fill="#fff"/>
<path d="M32 198q24-22 48 0t48 0 48 0 48 0" fill="none" stroke="#ffe3a3" stroke-width="14"/></svg>`;

export async function addSampleLogo(ctx: Context): Promise<void> {
  const logo = await encodeImage(SAILS, { maxEdge: 256 });
  await replaceLogo(ctx, logo.data);
}
