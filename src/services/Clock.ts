export interface Clock {
  getNow(): Date;
  /** Calls `listener` at the start of each minute. Returns the unsubscribe function. */
  subscribeToMinuteTicks(listener: () => void): () => void;
}
