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

  verdicts(test: (value: Value) => boolean): Verdicts {
    return new Verdicts(this.size, (code) => test(this.values[code]!));
  }
}

const FAILED = 1;
const PASSED = 2;

/** One search's test of a column's codes. A code is tested when a row first shows it. */
export class Verdicts {
  private readonly known: Uint8Array;
  private readonly test: (code: number) => boolean;

  constructor(size: number, test: (code: number) => boolean) {
    this.known = new Uint8Array(size);
    this.test = test;
  }

  passes(code: number): boolean {
    return (this.known[code] ||= this.test(code) ? PASSED : FAILED) === PASSED;
  }
}
