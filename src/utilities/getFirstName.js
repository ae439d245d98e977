export function getFirstName(displayName) {
  return displayName.split(' ')[0];
}
