/** Numbers each distinct value of a column, so that a row holds a small code and a test runs once for each value. */
export class Dictionary<Value> {
  readonly values: Value[] = [];
  private readonly codes = new Map<string, number>();
  private readonly read: (key: string) => Value;

  constructor(read: (key: string) => Value) {
    this.read = read;
  }

  get size(): number {
    return this.values.length;
  }

  codeOf(key: string): number {
    let code = this.codes.get(key);
    if (code === undefined) {
      code = this.values.push(this.read(key)) - 1;
      this.codes.set(key, code);
    }
    return code;
  }

  /** By code: 1 where the value passes, else 0. */
  verdicts(test: (value: Value) => boolean): Uint8Array {
    return new Uint8Array(this.values.map((value) => Number(test(value))));
  }
}
