import { getJitteredDelayMs } from '@/sync/backoff'

export interface TaskState {
  isRunning: boolean
  /** The failure of the last run, or null. */
  error: unknown
}

/** Runs one task at a time, merges the requests made during a run, and retries with backoff. */
export class RetryingTask {
  state: TaskState = { isRunning: false, error: null }

  private failureCount = 0
  private retryTimer: ReturnType<typeof setTimeout> | undefined
  private lastRun: Promise<boolean> = Promise.resolve(true)
  private waitingRun: Promise<boolean> | null = null

  constructor(
    private readonly task: () => Promise<void>,
    private readonly signal: AbortSignal,
    private readonly onStateChange: (state: TaskState, previous: TaskState) => void,
  ) {
    signal.addEventListener('abort', () => clearTimeout(this.retryTimer))
  }

  /** Resolves with the success of a run that starts after this call. Never rejects. */
  run(): Promise<boolean> {
    this.waitingRun ??= this.lastRun.then(() => {
      this.waitingRun = null
      return this.execute()
    })
    this.lastRun = this.waitingRun
    return this.waitingRun
  }

  private async execute(): Promise<boolean> {
    if (this.signal.aborted) {
      return false
    }
    clearTimeout(this.retryTimer)
    this.setState({ ...this.state, isRunning: true })
    try {
      await this.task()
      this.failureCount = 0
      this.setState({ isRunning: false, error: null })
      return true
    } catch (error) {
      if (!this.signal.aborted) {
        this.failureCount += 1
        this.retryTimer = setTimeout(() => void this.run(), getJitteredDelayMs(this.failureCount))
        this.setState({ isRunning: false, error })
      }
      return false
    }
  }

  private setState(state: TaskState): void {
    const previous = this.state
    this.state = state
    if (!this.signal.aborted) {
      this.onStateChange(state, previous)
    }
  }
}
