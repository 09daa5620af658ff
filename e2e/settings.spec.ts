import {
  buildAccount,
  expect,
  getButton,
  getComposer,
  getField,
  getTab,
  listMail,
  openChat,
  test,
} from './support';
import { getRow, openSetting } from './support/settings';

test("an admin's pasted keywords appear live and read-only for an agent", async ({
  store,
  adminDevice: { page },
  openDevice,
}) => {
  const { page: agentPage } = await openDevice((await store.addAgent()).account);
  await openSetting(agentPage, 'Critical keywords');
  await openSetting(page, 'Critical keywords');

  await getField(page, 'Add keywords').fill('refund, money  back;\nREFUND,');
  await getButton(page, 'Add').click();

  await expect(agentPage.getByText('2 of 200 keywords')).toBeVisible();
  await expect(agentPage.getByText('money back', { exact: true })).toBeVisible();
  await expect(getButton(agentPage, 'Remove refund')).toBeHidden();
  await expect(agentPage.getByRole('textbox')).toBeHidden();
});

test('an invited colleague gets a mail and joins with the chosen role', async ({
  settings,
  adminDevice: { page },
  openDevice,
}) => {
  const account = buildAccount('Noor Aziz');
  await openSetting(page, 'Team');
  await getButton(page, 'Invite a colleague').click();
  await getField(page, 'Work email').fill(`Noor Aziz <${account.email}>`);
  await page.getByRole('radio', { name: /^Admin/ }).click();

  await getButton(page, 'Send invite').click();

  await expect
    .poll(() => listMail(settings, account.email))
    .toMatchObject([{ subject: expect.stringContaining('Fern & Field') }]);
  await openDevice(account);
  await expect(getButton(page, `Noor Aziz, ${account.email}, Admin`)).toBeVisible();
  await expect(getRow(page, 'Cancel invite')).toBeHidden();
});

test('a promoted member gains the Team screen', async ({
  store,
  adminDevice: { page },
  openDevice,
}) => {
  const { page: agentPage } = await openDevice((await store.addAgent('Jo Park')).account);
  await getTab(agentPage, 'Settings').click();
  await openSetting(page, 'Team');

  await getRow(page, 'Jo Park').click();
  await page.getByRole('radio', { name: /^Admin/ }).click();

  await expect(getRow(agentPage, 'Team')).toBeVisible();
});

test('a removed member loses the store', async ({ store, adminDevice: { page }, openDevice }) => {
  const { page: agentPage } = await openDevice((await store.addAgent('Jo Park')).account);
  await openSetting(page, 'Team');

  await getRow(page, 'Jo Park').click();
  await getButton(page, 'Remove from team').click();
  await getButton(page, 'Remove').click();

  await expect(agentPage.getByText('Your account is not linked to a store')).toBeVisible();
  await expect(getRow(page, 'Jo Park')).toBeHidden();
});

test('a deletion request erases the phone and the account, and mails a confirmation', async ({
  settings,
  store,
  device,
}) => {
  const { page } = device;
  const { account } = await store.addAgent('Jo Park');
  await store.startChat('Where is my order?', 'Maya Okafor');
  await device.signIn(account);
  await openChat(page, 'Maya Okafor');
  await getComposer(page).fill('An unfinished draft');
  await getButton(page, 'Back').click();
  await openSetting(page, 'Request data deletion');

  await getButton(page, 'Delete my data').click();

  await expect(page.getByText('Deletion requested')).toBeVisible();
  await expect
    .poll(async () => (await listMail(settings, account.email))[0]?.subject)
    .toMatch(/deleted|erased/);
  await expect(page.getByText('Your session has expired')).toBeHidden();
  const storedData = await page.evaluate(() => JSON.stringify(localStorage));
  expect(storedData).not.toMatch(/Jo Park|Maya Okafor|An unfinished draft/);
});
