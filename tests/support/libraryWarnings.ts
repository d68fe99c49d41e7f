/** Console output that a library causes and the app cannot prevent. */
const LIBRARY_WARNING_PATTERNS = [
  // react-native-draggable-flatlist 4.0.3, on every mount.
  /Dependencies should only be used on the web/i,
  /outdated JSX transform/,
  // The same library, whenever its data changes.
  /InteractionManager has been deprecated/,
];

export function isLibraryWarning(message: string): boolean {
  return LIBRARY_WARNING_PATTERNS.some(pattern => pattern.test(message));
}
