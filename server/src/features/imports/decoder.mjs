// A thread of its own: telling encodings apart takes half a second a megabyte, in one piece.
import { text } from 'node:stream/consumers';
import { parentPort, workerData } from 'node:worker_threads';
import Decoder from 'autodetect-decoder-stream';

const decoder = new Decoder({ defaultEncoding: 'windows-1252', minConfidence: 0.96 });
parentPort.postMessage(await text(decoder.end(workerData)));
