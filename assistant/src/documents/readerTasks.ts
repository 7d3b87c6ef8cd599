// What a reader's child process runs. Importing it loads the models.
import type { Reading } from '@vanclerk/core';
import { interpret } from './interpret';
import type { ReadingContext } from './reader';
import { transcribe } from './transcribe';

export async function read(input: {
  files: Uint8Array[];
  context: ReadingContext;
}): Promise<Reading> {
  return interpret(await transcribe(input.files), input.context);
}
