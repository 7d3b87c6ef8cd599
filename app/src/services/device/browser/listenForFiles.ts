import type { Device } from '../device';
import { isTyping } from './isTyping';
import { toPickedFile } from './pickedFiles';

const carriesFiles = (event: DragEvent) => event.dataTransfer?.types.includes('Files');

export const listenForFiles: Device['listenForFiles'] = ({ onFiles, onHover }) => {
  // A drag enters the next element before it leaves the last, so it is over the app while any is.
  let entered = 0;

  function hover(event: DragEvent, count: number) {
    if (!carriesFiles(event)) return;
    entered = Math.max(0, count);
    onHover(entered > 0);
  }

  function take(event: Event, data: DataTransfer | null) {
    if (!data?.files.length) return;
    event.preventDefault();
    onFiles(Array.from(data.files, toPickedFile));
  }

  function allowDrop(event: DragEvent) {
    if (carriesFiles(event)) event.preventDefault();
  }

  function drop(event: DragEvent) {
    hover(event, 0);
    take(event, event.dataTransfer);
  }

  function paste(event: ClipboardEvent) {
    // Spreadsheets copy a picture of the cells along with their text.
    const isTextForField = isTyping(event) && event.clipboardData?.types.includes('text/plain');
    if (!isTextForField) take(event, event.clipboardData);
  }

  const listening = new AbortController();
  const options = { signal: listening.signal };
  window.addEventListener('dragenter', event => hover(event, entered + 1), options);
  window.addEventListener('dragleave', event => hover(event, entered - 1), options);
  window.addEventListener('dragover', allowDrop, options);
  window.addEventListener('drop', drop, options);
  window.addEventListener('paste', paste, options);
  return () => listening.abort();
};
