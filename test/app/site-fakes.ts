export function createSiteFakes() {
  return {};
}
