export { expect } from '@playwright/test';

export { captureScreen, captureScreenVariants } from './captureScreen';
export * from './chat';
export type { Device } from './Device';
export { test } from './fixtures';
export { holdRequests } from './holdRequests';
export { listMail } from './mail';
export { buildAccount, TestStore } from './TestStore';
