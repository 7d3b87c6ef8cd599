import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import type { Language } from '@vanclerk/core';
import Tesseract from 'tesseract.js';
import { fromGrey, shadeRange, type GreyImage } from '../ocr/greyImage';

export interface SecondWord {
  text: string;
  confidence: number;
}

const CODES: Record<Language, string> = { en: 'eng', fr: 'fra', de: 'deu', es: 'spa' };

/** Tesseract overlooks an accent that touches the edge. */
const MARGIN = { top: 10, bottom: 10, left: 10, right: 10, background: 'white' };
/** Even the boldest print leaves this share of its strip bare. */
const LEAST_PAPER = 0.35;

// Each language takes about 50 MB, so only the last one used stays loaded.
let loaded: { language: Language; worker: Promise<Tesseract.Worker> } | undefined;

/** Starts loading a language, and gives the function that reads a line in it. */
export function tesseractFor(language: Language): (strip: GreyImage) => Promise<SecondWord[]> {
  if (loaded?.language !== language) {
    void loaded?.worker.then(worker => worker.terminate());
    loaded = { language, worker: startWorker(CODES[language]) };
  }
  const { worker } = loaded;
  return async strip => {
    const picture = fromGrey(darkOnLight(strip)).extend(MARGIN).toColourspace('b-w');
    const png = await picture.png({ compressionLevel: 0 }).toBuffer();
    const { data } = await (await worker).recognize(png, {}, { text: false, blocks: true });
    return (data.blocks ?? [])
      .flatMap(block => block.paragraphs)
      .flatMap(paragraph => paragraph.lines)
      .flatMap(line => line.words)
      .map(({ text, confidence }) => ({ text, confidence: confidence / 100 }));
  };
}

function darkOnLight(strip: GreyImage): GreyImage {
  const isMostlyDark = shadeRange(strip, LEAST_PAPER).lightest < 128;
  return isMostlyDark ? { ...strip, pixels: strip.pixels.map(shade => 255 - shade) } : strip;
}

async function startWorker(code: string): Promise<Tesseract.Worker> {
  const data = `@tesseract.js-data/${code}/4.0.0_best_int/${code}.traineddata.gz`;
  const worker = await Tesseract.createWorker(code, Tesseract.OEM.LSTM_ONLY, {
    // Without a path it would download the language, and save a copy in the working directory.
    langPath: dirname(createRequire(import.meta.url).resolve(data)),
    cacheMethod: 'none',
  });
  await worker.setParameters({
    tessedit_pageseg_mode: Tesseract.PSM.SINGLE_LINE,
    // It would read each unsure line twice, in case that is white on black.
    tessedit_do_invert: '0',
    debug_file: '/dev/null',
  });
  return worker;
}
