/** A test keeps this equal to the versions in package.json and the native projects. */
export const APP_VERSION = '0.1.0';
