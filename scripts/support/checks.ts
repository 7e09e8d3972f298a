import { run, script, tool } from './processes';
import type { Steps } from './steps';

const typeCheck = (project: string): Promise<void> => run([...tool('typescript', 'tsc'), '-p', project]);

/** The static checks, slowest first. The app's types and templates are checked by its build. */
export const checkSteps: Steps = {
  async types() {
    await typeCheck('server');
    await typeCheck('scripts');
  },
  lint: () => run([...tool('eslint'), '--max-warnings=0', '.']),
  format: () => run([...tool('prettier'), '--check', '--cache', '--cache-location=.cache/prettier', '.']),
  messages: () => run(script('scripts/messages.ts')),
  direction: () => run(script('scripts/check-direction.ts')),
  async layout() {
    await run(script('scripts/check-layout.ts'));
    await run(script('scripts/check-visibility.ts'));
    await run([...tool('dependency-cruiser', 'depcruise'), 'app/src', 'core/src', 'server']);
  },
};
