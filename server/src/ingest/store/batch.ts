const MOST_BYTES_PER_UNIT = 3;

/** Text gathered as UTF-8 in memory that is used again, so that a long import leaves the collector no old garbage. */
export class Batch {
  length = 0;
  private bytes = Buffer.alloc(0);

  append(text: string): void {
    const needed = this.length + text.length * MOST_BYTES_PER_UNIT;
    if (needed > this.bytes.length) this.bytes = Buffer.concat([this.bytes], needed * 2);
    this.length += this.bytes.write(text, this.length);
  }

  /** Empties the batch. What it returns is overwritten by the next `append`. */
  take(): Buffer {
    const content = this.bytes.subarray(0, this.length);
    this.length = 0;
    return content;
  }
}
