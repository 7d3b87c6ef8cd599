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
    // Its threads spin between layers. After a run they would take the cores from those with work.
    extra: { session: { force_spinning_stop: '1' } },
  });

  return async ({ pixels, width, height }) => {
    const outputs = await session.run({ shades: new Tensor(pixels, [1, 1, height, width]) });
    return Object.values(outputs)[0]?.data as Float32Array;
  };
}
