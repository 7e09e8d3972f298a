import { existsSync } from 'node:fs';

export default function requireBuild() {
  if (!existsSync('dist/app/index.html') || !existsSync('dist/server/main.js')) {
    throw new Error('The browser tests run the built app. Run `npm run build` first.');
  }
}
