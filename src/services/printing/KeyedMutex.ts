/** Runs the tasks that share a key one at a time, in call order. */
export class KeyedMutex {
  private readonly lastTasks = new Map<string, Promise<unknown>>();

  runExclusive(key: string, task: () => Promise<void>): Promise<void> {
    const result = (this.lastTasks.get(key) ?? Promise.resolve()).then(task);
    this.lastTasks.set(
      key,
      result.catch(() => {}),
    );
    return result;
  }
}
