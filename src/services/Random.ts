export interface Random {
  createUuid(): string;
  /** Returns a uniformly distributed integer in [0, 2^32). */
  getUint32(): number;
}
