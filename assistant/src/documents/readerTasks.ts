// What a reader's child process runs. Importing it loads the models.
import './processes/giveWay';
import type { Reading } from '@vanclerk/core';
import { interpret } from './interpret';
import { placeText } from './placeText';
import { startProofreader } from './proofread/proofread';
import type { ReadingContext } from './reader';
import { readFiles } from './readFiles';

// Tesseract's thread would keep this process alive after the server has gone.
process.on('disconnect', () => process.kill(process.pid));

export async function read({
  files,
  context,
}: {
  files: Uint8Array[];
  context: ReadingContext;
}): Promise<Reading> {
  const proofread = startProofreader(context.business);
  const { pages, embeddedXml } = await readFiles(files);
  const makeDraft = () => interpret({ pages: pages.map(placeText), embeddedXml }, context);
  const draft = makeDraft();
  return (await proofread(pages, draft.fields)) ? makeDraft() : draft;
}
