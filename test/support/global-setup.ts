/** Worker threads and spawned servers run the bundle, so it must match the source. */
export async function setup() {
  await import('../../scripts/build-server');
}
