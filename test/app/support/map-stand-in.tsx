export function mapStandIn() {
  return { MapSurface: () => null };
}
