export type CameraTrouble = 'denied' | 'missing' | 'failed';

/** Why the browser gave no picture from the camera. */
export function troubleOf(error: unknown): CameraTrouble {
  const name = error instanceof DOMException ? error.name : '';
  if (name === 'NotAllowedError') return 'denied';
  return name === 'NotFoundError' ? 'missing' : 'failed';
}
