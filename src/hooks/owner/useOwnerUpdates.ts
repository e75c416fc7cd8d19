export function useOwnerUpdates(): void {}
