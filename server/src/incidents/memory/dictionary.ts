/** Numbers each distinct value of a column, so that a row holds a small code and a test runs once for each value. */
export class Dictionary<Value> {
  readonly values: Value[] = [];
  private readonly codes = new Map<string, number>();
  private readonly read: (key: string) => Value;

  constructor(read: (key: string) => Value) {
    this.read = read;
  }

  codeOf(key: string): number {
    let code = this.codes.get(key);
    if (code === undefined) {
      code = this.values.push(this.read(key)) - 1;
      this.codes.set(key, code);
    }
    return code;
  }
}

const PASSED = 1;
const FAILED = 2;

/** One search's test of a dictionary's values. A value is tested when a row first shows it. */
export class Verdicts<Value> {
  private readonly values: Value[];
  private readonly test: (value: Value) => boolean;
  private readonly known: Uint8Array;

  constructor({ values }: Dictionary<Value>, test: (value: Value) => boolean) {
    this.values = values;
    this.test = test;
    this.known = new Uint8Array(values.length);
  }

  passes(code: number): boolean {
    return (this.known[code] ||= this.test(this.values[code]!) ? PASSED : FAILED) === PASSED;
  }
}
