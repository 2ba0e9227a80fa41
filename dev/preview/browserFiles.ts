import {checkFileSize} from '../../src/platform/errors';
import type {Files} from '../../src/platform/types';

/** Opens the browser's file chooser. Resolves with null if the user cancels. */
export function chooseFile(accept = ''): Promise<File | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.hidden = true;
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(input.files?.[0] ?? null);
    };
    // A detached input can be garbage-collected while its chooser is open.
    document.body.append(input);
    input.click();
  });
}

export const browserFiles: Files = {
  async pickTextFile({maxBytes}) {
    const file = await chooseFile();
    if (!file) {
      return null;
    }
    checkFileSize(file.size, maxBytes);
    return {name: file.name, text: await file.text()};
  },
  async saveTextFile({name, text, mimeType}) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], {type: mimeType}));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
    return true;
  },
};
