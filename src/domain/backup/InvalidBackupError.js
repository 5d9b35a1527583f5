export class InvalidBackupError extends Error {
  /** `reason` is shown to the parent. */
  constructor(reason) {
    super(`Invalid backup: ${reason}`);
    this.reason = reason;
  }
}
