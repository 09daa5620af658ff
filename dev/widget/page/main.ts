import { createVisitor, WidgetApi, type Visitor } from '../../clients/WidgetApi';
import type { StoreSummary } from '../../stack/stores';
import { bindComposer } from './composer';
import { getElement, runAction } from './dom';
import { MessageHistory } from './MessageHistory';
import { connectSocket } from './socket';
import { readVisitor, resetVisitor, writeVisitor } from './visitorStorage';

interface WidgetConfig {
  apiUrl: string;
  stores: StoreSummary[];
}

function showVisitorForm(config: WidgetConfig): void {
  const form = getElement('visitor-form', HTMLFormElement);
  form
    .querySelector('select')
    ?.append(...config.stores.map(({ id, name }) => new Option(name, id)));
  form.hidden = false;
  form.onsubmit = event => {
    event.preventDefault();
    const fields = Object.fromEntries(new FormData(form)) as Record<
      'store' | 'name' | 'email',
      string
    >;
    runAction(async () => {
      const visitor = await createVisitor(config.apiUrl, fields.store, fields.name);
      visitor.visitor_email = fields.email;
      writeVisitor(visitor);
      form.hidden = true;
      showChat(config, visitor);
    });
  };
}

function showChat(config: WidgetConfig, visitor: Visitor): void {
  const store = config.stores.find(({ id }) => id === visitor.store_id);
  getElement('store-name', HTMLElement).textContent = store?.name ?? 'Unknown store';
  getElement('chat', HTMLElement).hidden = false;

  const api = new WidgetApi(config.apiUrl, visitor);
  const history = new MessageHistory(api);
  bindComposer(api, history, connectSocket(api, history));

  getElement('new-customer', HTMLButtonElement).onclick = resetVisitor;
  getElement('erase-data', HTMLButtonElement).onclick = () => {
    if (confirm('Erase this chat, its files and your details from the store?')) {
      runAction(() => api.eraseData().then(resetVisitor));
    }
  };
}

runAction(async () => {
  const config = (await (await fetch('/config.json')).json()) as WidgetConfig;
  // ?store_id= selects a store that is not one of the test stores.
  const storeId = new URLSearchParams(location.search).get('store_id');
  if (storeId !== null) {
    config.stores.unshift({ id: storeId, name: 'Store' });
  }

  const visitor = readVisitor();
  if (visitor === null) {
    showVisitorForm(config);
  } else {
    showChat(config, visitor);
  }
});
