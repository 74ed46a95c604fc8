/** Named, first-come locks that every tab sharing the storage observes. Not reentrant. */
export type LockManager = {
  runExclusive: <Result>(name: string, task: () => Promise<Result>) => Promise<Result>;
};
