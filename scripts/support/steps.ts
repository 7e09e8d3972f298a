export type Steps = Record<string, () => Promise<unknown>>;

/** Runs one step and prints its time, or why it failed. Standard output stays free for `npm pack`. */
export async function runStep(name: string, work: () => Promise<unknown>): Promise<boolean> {
  const start = performance.now();
  const line = (mark: string): string =>
    `${mark} ${name} (${((performance.now() - start) / 1000).toFixed(1)} s)`;
  try {
    await work();
    console.error(line('✓'));
    return true;
  } catch (error) {
    console.error(`${line('✗')}\n${error instanceof Error ? error.message : error}\n`);
    return false;
  }
}

/** Starts the steps in their order, `width` at a time, and names those that failed. */
export async function runSteps(steps: Steps, width = Infinity): Promise<string[]> {
  const entries = Object.entries(steps);
  const queue = entries.values();
  const failed: string[] = [];
  const worker = async (): Promise<void> => {
    for (const [name, work] of queue) if (!(await runStep(name, work))) failed.push(name);
  };
  await Promise.all(entries.slice(0, width).map(worker));
  return failed;
}

export async function runStepsOrExit(steps: Steps): Promise<void> {
  if ((await runSteps(steps)).length > 0) process.exit(1);
}
