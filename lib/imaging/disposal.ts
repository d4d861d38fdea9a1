interface SkiaResource {
  dispose(): void;
}

/** Returns `resource` and disposes it when the enclosing scope ends. */
export type DeferDisposal = <Resource extends SkiaResource>(
  resource: Resource,
) => Resource;

/**
 * Runs `callback`, then disposes what it passed to `deferDisposal`, last first,
 * also if it throws. Skia's memory would otherwise wait for garbage collection.
 */
export function runWithDisposal<Result>(
  callback: (deferDisposal: DeferDisposal) => Result,
): Result {
  "worklet";
  const resources: SkiaResource[] = [];
  try {
    return callback((resource) => {
      resources.push(resource);
      return resource;
    });
  } finally {
    resources.reverse().forEach((resource) => resource.dispose());
  }
}
