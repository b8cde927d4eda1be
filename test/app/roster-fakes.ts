export function createRosterFakes() {
  return {};
}
