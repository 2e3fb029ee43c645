export function createFakeFiles() {
  return {};
}
