import times from 'lodash/times';

import type { Random } from '@/services/Random';

/** A seeded xorshift generator. */
export class FakeRandom implements Random {
  private state: number;
  private readonly queuedValues: number[] = [];

  constructor(seed = 1) {
    // The state must be non-zero, and the multiplication decorrelates consecutive seeds.
    this.state = Math.imul(seed, 0x9e3779b1) | 1;
  }

  /** Sets the results of the next `getUint32` calls. */
  queueValues(values: number[]): void {
    this.queuedValues.push(...values);
  }

  getUint32(): number {
    return this.queuedValues.shift() ?? this.advanceState();
  }

  /** Returns a number in [0, 1). */
  getFraction(): number {
    return this.advanceState() / 2 ** 32;
  }

  pickElement<Element>(elements: readonly Element[]): Element {
    return elements[Math.floor(this.getFraction() * elements.length)] as Element;
  }

  createUuid(): string {
    const hex = times(4, () => this.advanceState().toString(16).padStart(8, '0')).join('');
    return hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  }

  private advanceState(): number {
    this.state ^= this.state << 13;
    this.state ^= this.state >>> 17;
    this.state ^= this.state << 5;
    return this.state >>> 0;
  }
}
