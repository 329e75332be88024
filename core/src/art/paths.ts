const tidy = (value: number) => Number(value.toFixed(2));

export function oval(x: number, y: number, rx: number, ry = rx): string {
  return `M${tidy(x - rx)} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0Z`;
}

/** A rectangle with corners of radius `r`. */
export function slab(x: number, y: number, width: number, height: number, r = 0): string {
  const [across, down] = [tidy(width - 2 * r), tidy(height - 2 * r)];
  const arc = `a${r} ${r} 0 0 1`;
  return (
    `M${tidy(x + r)} ${y}h${across}${arc} ${r} ${r}v${down}${arc} ${-r} ${r}` +
    `h${-across}${arc} ${-r} ${-r}v${-down}${arc} ${r} ${-r}Z`
  );
}

/**
 * A path with its mirror image across x = 0. An open path that starts and ends on that line becomes one
 * symmetrical outline. Takes the absolute commands M, L, Q, C, H, V and Z, with spaces between numbers.
 */
export function both(d: string): string {
  const mirrored = d.replace(/([MLQCH])([^A-Z]+)/g, (_, command: string, numbers: string) => {
    const flipped = numbers.split(' ').map((value, index) => (index % 2 ? value : -Number(value)));
    return command + flipped.join(' ');
  });
  return d + mirrored;
}

export function ovalPair(x: number, y: number, rx: number, ry = rx): string {
  return oval(x, y, rx, ry) + oval(-x, y, rx, ry);
}
