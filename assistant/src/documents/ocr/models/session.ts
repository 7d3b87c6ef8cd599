import type { GreyImage } from '../greyImage';

/** Runs on a grey image, and blocks its thread meanwhile. */
export type Model = (image: GreyImage) => Promise<Float32Array>;

export async function startModel(model: Uint8Array, threads: number): Promise<Model> {
  // The library reads this as it loads, hence the late import.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const { InferenceSession, Tensor } = await import('onnxruntime-node');
  const session = await InferenceSession.create(model, {
    intraOpNumThreads: threads,
    logSeverityLevel: 3,
    // Every input has another size, so a memory plan would never be used twice.
    enableMemPattern: false,
    // Threads that spin while they wait take the cores from those with work.
    extra: { session: { intra_op: { allow_spinning: '0' } } },
  });

  return async ({ pixels, width, height }) => {
    const shades = new Float32Array(pixels.length);
    for (let index = 0; index < pixels.length; index++) {
      shades[index] = (pixels[index] ?? 0) / 127.5 - 1;
    }
    const outputs = await session.run({ x: new Tensor(shades, [1, 1, height, width]) });
    return Object.values(outputs)[0]?.data as Float32Array;
  };
}
