import noop from 'lodash/noop';

import type { PlatformServices } from '@/services';

import { FakeArchiver } from '../fakes/FakeArchiver';
import { FakeImageProcessor } from '../fakes/FakeImageProcessor';
import type { TestServices } from './createTestServices';

/** `fail` rejects one step. `stop` runs neither that step nor a later one, as a killed process. */
export type FaultType = 'fail' | 'stop';

const SYNCHRONOUS_METHOD_NAMES = new Set<unknown>([
  'createTemporaryFile',
  'getAvailableByteCount',
  'getUri',
  'listFiles',
]);

/** Counts the file, database and storage calls of one process, and injects a fault at one. */
export class FaultInjector {
  /** The method that received the fault; null if the operation had fewer steps. */
  faultyStepName: string | null = null;
  private fault: { type: FaultType; remainingStepCount: number } | null = null;
  private isStopped = false;
  private onStop: () => void = noop;

  /** Returns a promise that resolves when the process stops. */
  scheduleFault(type: FaultType, stepIndex: number): Promise<void> {
    this.fault = { type, remainingStepCount: stepIndex };
    return new Promise((resolve) => (this.onStop = resolve));
  }

  stopProcess(): void {
    this.isStopped = true;
    this.onStop();
  }

  wrapServices(services: TestServices): PlatformServices {
    const fileStore = this.wrapMethods(services.fileStore);
    return {
      ...services,
      // Built on the wrapped store, so that each extracted file is a step of its own.
      archiver: new FakeArchiver(fileStore),
      fileStore,
      imageProcessor: new FakeImageProcessor(fileStore),
      openSqlConnection: () => Promise.resolve(this.wrapMethods(services.connection)),
      settingsStorage: this.wrapMethods(services.settingsStorage),
    };
  }

  private wrapMethods<Service extends object>(service: Service): Service {
    return new Proxy(service, {
      get: (target, name, proxy) => {
        const member: unknown = Reflect.get(target, name);
        if (typeof member !== 'function' || SYNCHRONOUS_METHOD_NAMES.has(name)) return member;
        return (...parameters: unknown[]) =>
          this.runStep(String(name), () => Reflect.apply(member, proxy, parameters));
      },
    });
  }

  private runStep(name: string, callMethod: () => unknown): unknown {
    const { fault } = this;
    if (fault && !this.isStopped && fault.remainingStepCount-- === 0) {
      this.faultyStepName = name;
      if (fault.type === 'fail') return Promise.reject(new Error(`injected failure in ${name}`));
      this.stopProcess();
    }
    return this.isStopped ? new Promise(noop) : callMethod();
  }
}
