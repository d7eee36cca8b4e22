export interface Logger {
  logError(operationName: string, error: unknown): void;
}
