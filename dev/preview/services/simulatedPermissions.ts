/** Simulates a denial after `sessionStorage.deniedPermissions = 'library,camera,microphone'`. */
export function isPermissionDenied(name: 'library' | 'camera' | 'microphone'): boolean {
  return sessionStorage.getItem('deniedPermissions')?.includes(name) ?? false;
}
