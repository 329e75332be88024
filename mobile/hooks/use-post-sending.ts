export function usePostSending(): void {}
