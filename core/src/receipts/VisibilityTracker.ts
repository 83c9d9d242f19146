const READ_DURATION_MS = 1000;

/** Reports each message once, after it has been visible for 1 second without interruption. */
export class VisibilityTracker {
  private readonly reportRead: (messageId: string) => void;
  private readonly timers = new Map<string, ReturnType<typeof setTimeout>>();
  private readonly reportedIds = new Set<string>();

  constructor(reportRead: (messageId: string) => void) {
    this.reportRead = reportRead;
  }

  setVisibleIds(messageIds: string[]): void {
    this.timers.forEach((timer, messageId) => {
      if (!messageIds.includes(messageId)) {
        clearTimeout(timer);
        this.timers.delete(messageId);
      }
    });
    messageIds
      .filter((messageId) => !this.timers.has(messageId) && !this.reportedIds.has(messageId))
      .forEach((messageId) => this.startTimer(messageId));
  }

  private startTimer(messageId: string): void {
    const timer = setTimeout(() => {
      this.reportedIds.add(messageId);
      this.reportRead(messageId);
    }, READ_DURATION_MS);
    this.timers.set(messageId, timer);
  }
}
