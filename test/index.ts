/** The helpers of Jest tests. Tests of views also import `test/render`. */

export { advanceTime } from './advanceTime';
export * from './builders';
export { createTestServices } from './createTestServices';
export { ConnectionError, HttpError } from './FakeHttp';
export { FakeServer } from './FakeServer';
export { startAppInChat, startSignedInApp, TestApp } from './TestApp';
