export function createHardwareFakes() {
  return {};
}
