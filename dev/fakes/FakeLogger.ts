import type { Logger } from '@/services/Logger';

export class FakeLogger implements Logger {
  readonly entries: { operationName: string; error: unknown }[] = [];

  logError(operationName: string, error: unknown): void {
    this.entries.push({ operationName, error });
  }
}
