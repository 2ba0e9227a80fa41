import {MemoryPlatform} from '../../headless/MemoryPlatform';
import {MemoryStorage} from '../../headless/MemoryStorage';
import {AppProcess} from './AppProcess';

/** Storage that can kill the app just before or just after a write. A dead app's writes never settle. */
class KillableStorage extends MemoryStorage {
  /** Each write has two kill points, one on each side. */
  remainingKillPoints = Infinity;

  setMany(entries: Record<string, string>): Promise<void> {
    return this.runWrite(() => super.setMany(entries));
  }

  removeMany(keys: string[]): Promise<void> {
    return this.runWrite(() => super.removeMany(keys));
  }

  private async runWrite(write: () => Promise<void>): Promise<void> {
    await this.passKillPoint();
    await write();
    await this.passKillPoint();
  }

  private async passKillPoint(): Promise<void> {
    const appProcess = AppProcess.getCurrent();
    if (appProcess.isAlive && --this.remainingKillPoints === 0) {
      appProcess.isAlive = false;
    }
    if (!appProcess.isAlive) {
      await new Promise(() => {});
    }
  }
}

export class KillablePlatform extends MemoryPlatform {
  readonly storage = new KillableStorage();
}
