import {Buffer} from 'node:buffer';
import {
  checkFileSize,
  FileError,
  type FileErrorKind,
} from '../../src/platform/errors';
import type {Files, OutputTextFile, TextFile} from '../../src/platform/types';

/** The system's open and save dialogs, in memory. */
export class MemoryFiles implements Files {
  /** The file that the user picks. Null cancels the dialog. */
  fileToPick: TextFile | null = null;
  cancelsSave = false;
  /** While set, both methods reject with this kind. */
  errorKind: FileErrorKind | null = null;
  readonly savedFiles: OutputTextFile[] = [];

  async pickTextFile({maxBytes}: {maxBytes: number}): Promise<TextFile | null> {
    this.throwSimulatedError();
    checkFileSize(Buffer.byteLength(this.fileToPick?.text ?? ''), maxBytes);
    return this.fileToPick;
  }

  async saveTextFile(file: OutputTextFile): Promise<boolean> {
    this.throwSimulatedError();
    if (this.cancelsSave) {
      return false;
    }
    this.savedFiles.push(file);
    return true;
  }

  private throwSimulatedError(): void {
    if (this.errorKind) {
      throw new FileError(this.errorKind, 'Simulated file error');
    }
  }
}
