import { fireEvent, screen } from '@testing-library/react-native';

import { buildConversation } from '../../../test';
import { renderWithProviders } from '../../../test/render';
import { useSheet } from '../../components/Sheet';
import { CustomerSheet } from './CustomerSheet';

const PAGE_URL = 'https://shop.example.com/planters';
const CONVERSATION = buildConversation({
  customer: { id: 'ab12-cd34', name: '', email: null, page_url: PAGE_URL },
});

function OpenCustomerSheet() {
  const controller = { ...useSheet(), isVisible: true };
  return <CustomerSheet controller={controller} conversation={CONVERSATION} />;
}

it('hides Delete customer data from an agent who is not an admin', async () => {
  await renderWithProviders(<OpenCustomerSheet />);

  expect(screen.getByRole('heading', { name: 'Visitor AB12' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete customer data' })).toBeNull();
});

it('opens the page that the customer wrote from', async () => {
  const { services } = await renderWithProviders(<OpenCustomerSheet />);

  fireEvent.press(screen.getByRole('link'));

  expect(services.links.openedUrls).toEqual([PAGE_URL]);
});
