export function useTabCounts(): { watches?: number; inbox?: number } {
  return {};
}
