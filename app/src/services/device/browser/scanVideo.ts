const PAUSE_BETWEEN_FRAMES_MS = 120;

/** Reports the codes in one frame after another, until `signal` aborts. */
export async function scanVideo(
  video: HTMLVideoElement,
  onCodes: (codes: string[]) => void,
  signal: AbortSignal,
) {
  const { readCodes } = await import(/* webpackChunkName: "scanner" */ './readCodes');

  while (!signal.aborted) {
    const codes = await readCodes(video);
    if (!signal.aborted) onCodes(codes);
    await new Promise<void>(resolve => setTimeout(resolve, PAUSE_BETWEEN_FRAMES_MS));
  }
}
