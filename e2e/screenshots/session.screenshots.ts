import {
  buildAccount,
  captureScreen,
  captureScreenVariants,
  expect,
  getButton,
  getTab,
  openChat,
  sendReply,
  test,
  TestStore,
} from '../support';

test('sign-in', async ({ store, device }) => {
  const { page } = device;
  const signInButton = getButton(page, 'Continue with work account');
  await expect(signInButton).toBeVisible();
  await captureScreenVariants(page, 'sign-in');

  const [popup] = await Promise.all([page.waitForEvent('popup'), signInButton.click()]);
  await captureScreen(page, 'sign-in-in-progress');
  await popup.close();
  await expect(page.getByText('Sign-in was cancelled')).toBeVisible();
  await captureScreen(page, 'sign-in-cancelled');

  await page.route('**/auth/session', route => route.abort(), { times: 1 });
  const [secondPopup] = await Promise.all([page.waitForEvent('popup'), signInButton.click()]);
  await secondPopup.getByRole('button', { name: 'Sam Rivera' }).click({ noWaitAfter: true });
  await expect(page.getByText("Couldn't sign you in")).toBeVisible();
  await captureScreen(page, 'sign-in-failed');

  await device.signIn(store.admin.account);
  await expect(page.getByText('No conversations yet')).toBeVisible();
  await page.route('**/auth/refresh', route =>
    route.fulfill({ status: 401, json: { code: 'session_ended', detail: '' } })
  );
  await device.restart();
  await expect(page.getByText('Your session has expired')).toBeVisible();
  await captureScreen(page, 'sign-in-expired');
});

test('not linked', async ({ device }) => {
  await device.signIn(buildAccount('Noor Aziz'));
  await expect(device.page.getByText('No store yet')).toBeVisible();
  await captureScreenVariants(device.page, 'not-linked');
});

test('stores', async ({ settings, store, device }) => {
  const { page } = device;
  const agent = await store.addAgent('Lee Tanaka');
  await TestStore.create(settings, 'Copper Kettle', agent.account);
  await device.signIn(agent.account);
  await captureScreen(page, 'store-choice');

  await page.getByRole('button', { name: 'Fern & Field' }).click();
  await getButton(page, 'Fern & Field, switch store').click();
  await captureScreen(page, 'store-picker');

  await store.admin.http.delete(`/stores/${store.id}/members/${agent.id}`);
  await expect(page.getByText('Access removed')).toBeVisible();
  await captureScreen(page, 'store-revoked');
});

test('sign-out with unsent messages', async ({ store, adminDevice }) => {
  const { page } = adminDevice;
  await store.startChat();
  await openChat(page, 'Maya Okafor');
  await adminDevice.goOffline();
  await sendReply(page, 'It ships today');
  await getButton(page, 'Back').click();
  await getTab(page, 'Settings').click();
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'sign-out-confirmation');
});

test('error boundary', async ({ store, device, pageErrors }) => {
  const { page } = device;
  await store.startChat();
  await page.route(/\/conversations\?/, async route => {
    const response = await route.fetch();
    const { items } = await response.json();
    await route.fulfill({ response, json: { items: [{ ...items[0], customer: null }] } });
  });
  await device.signIn(store.admin.account);
  await expect(getButton(page, 'Restart')).toBeVisible();
  await captureScreen(page, 'error-boundary');
  // React logs the error that this test provokes.
  pageErrors.length = 0;
});
