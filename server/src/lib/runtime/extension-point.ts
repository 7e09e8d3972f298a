/** One feature's handler for an extension point. It is listed in that feature's `extensions`. */
export interface Extension {
  point: object;
  handler: unknown;
}

/**
 * Lets a feature call the features after it without importing them. The calling feature declares the
 * point, and runs `point.handlers(ctx)`. A later feature lists `point.extend(handler)` in its `extensions`.
 * Nothing is registered at start-up, so the handlers also run in commands that start no server.
 */
export class ExtensionPoint<Handler> {
  extend(handler: Handler): Extension {
    return { point: this, handler };
  }

  /** In the order of the features. */
  handlers({ features }: { features: { extensions?: Extension[] }[] }): Handler[] {
    return features
      .flatMap(({ extensions = [] }) => extensions)
      .filter(({ point }) => point === this)
      .map(({ handler }) => handler as Handler);
  }
}
