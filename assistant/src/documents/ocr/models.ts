import type { InferenceSession } from 'onnxruntime-node';
import type { GreyImage } from './greyImage';

/** Runs on a grey image, and blocks its thread meanwhile. */
export type Model = (image: GreyImage) => Promise<Float32Array>;

export async function loadModel(
  path: string,
  options: InferenceSession.SessionOptions,
): Promise<Model> {
  // The library reads this as it loads, hence the late import.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const onnx = await import('onnxruntime-node');
  const session = await onnx.InferenceSession.create(path, {
    logSeverityLevel: 3,
    // Every input has another size, so a memory plan would never be used twice.
    enableMemPattern: false,
    // Threads that spin while they wait take the cores from those with work.
    extra: { session: { intra_op: { allow_spinning: '0' } } },
    ...options,
  });

  return async ({ pixels, width, height }) => {
    // Both models take three colour planes, from -1 to 1.
    const planes = new Float32Array(pixels.length * 3);
    for (let index = 0; index < pixels.length; index++) {
      planes[index] = (pixels[index] ?? 0) / 127.5 - 1;
    }
    planes
      .copyWithin(pixels.length, 0, pixels.length)
      .copyWithin(pixels.length * 2, 0, pixels.length);
    const outputs = await session.run({ x: new onnx.Tensor(planes, [1, 3, height, width]) });
    return Object.values(outputs)[0]?.data as Float32Array;
  };
}
