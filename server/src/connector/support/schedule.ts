/** Tracks when each periodic task of a loop is next due. Every task starts due. */
export class Schedule<Task extends string> {
  private readonly dueTimesMs = new Map<Task, number>();

  markDue(...tasks: Task[]): void {
    for (const task of tasks) this.dueTimesMs.delete(task);
  }

  markAllDue(): void {
    this.dueTimesMs.clear();
  }

  /** A task that throws, or that is marked due while it runs, stays due. */
  async runIfDue(
    task: Task,
    intervalMs: number,
    runTask: () => Promise<unknown>,
  ): Promise<void> {
    if (performance.now() < (this.dueTimesMs.get(task) ?? 0)) return;
    this.dueTimesMs.set(task, performance.now() + intervalMs);
    try {
      await runTask();
    } catch (error) {
      this.markDue(task);
      throw error;
    }
  }
}
