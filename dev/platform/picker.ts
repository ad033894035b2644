import { proxy } from 'comlink';
import type { FilePicker, PickedFile } from '../../src/platform/picker';
import { fileEngine } from './engines';

/** A browser reads the original in place, so nothing is ever staged. */
export function pickedFile(file: File): PickedFile {
  return {
    name: file.name,
    size: file.size,
    stagedBytes: 0,
    copyTo: (path, onProgress) =>
      fileEngine.copy(file, path, proxy(onProgress)),
    release: async () => {},
  };
}

const input = Object.assign(document.createElement('input'), {
  type: 'file',
  multiple: true,
  accept: '.pdf,.cbz,.cbr',
  hidden: true,
});
document.body.append(input);

export const picker: FilePicker = {
  pick: () =>
    new Promise(resolve => {
      input.value = '';
      input.onchange = input.oncancel = () =>
        resolve(Array.from(input.files ?? [], pickedFile));
      input.click();
    }),
  sweep: async () => {},
};
