/** Many short lists of numbers in one array, each after its length. No list has the code 0. */
export class Lists {
  private readonly values = [0];

  add(list: number[]): number {
    const code = this.values.length;
    this.values.push(list.length, ...list);
    return code;
  }

  at(code: number): number[] {
    return this.values.slice(code + 1, code + 1 + this.values[code]!);
  }
}
