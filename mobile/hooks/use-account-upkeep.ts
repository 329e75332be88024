export function useAccountUpkeep(): void {}
