export function photoStandIn() {
  return {};
}
