import type { Schemas } from '../../clients/schemas';
import type { WidgetApi } from '../../clients/WidgetApi';
import { getElement, runAction } from './dom';
import { renderMessage } from './messageView';

type Message = Schemas['WidgetMessage'];

/** The list of messages. Changes run in a queue, so a fetched page never overwrites a later event. */
export class MessageHistory {
  private readonly list = getElement('messages', HTMLOListElement);
  private readonly loadEarlierButton = getElement('load-earlier', HTMLButtonElement);
  private readonly entries = new Map<string, { message: Message; element: HTMLElement }>();
  private queue = Promise.resolve();
  private lastReadId: string | undefined;

  constructor(private readonly api: WidgetApi) {
    this.loadEarlierButton.onclick = () => this.loadEarlierPage();
    document.addEventListener('visibilitychange', () => runAction(() => this.reportRead()));
  }

  refetch(): void {
    this.queueChange(async () => {
      const page = await this.api.fetchMessagePage();
      this.entries.clear();
      this.list.replaceChildren();
      this.addPage(page);
    });
  }

  addMessage(message: Message): void {
    this.queueChange(() => this.insertMessage(message));
  }

  /** Ignores a message that is older than the loaded pages. */
  updateMessage(message: Message): void {
    this.queueChange(() => {
      if (this.removeEntry(message.id)) {
        this.insertMessage(message);
      }
    });
  }

  deleteMessage(messageId: string): void {
    this.queueChange(() => void this.removeEntry(messageId));
  }

  private loadEarlierPage(): void {
    this.queueChange(async () => {
      this.addPage(await this.api.fetchMessagePage(this.listEntries()[0]?.message.id));
    });
  }

  private queueChange(change: () => Promise<void> | void): void {
    const result = this.queue.then(change);
    this.queue = result.catch(() => undefined);
    runAction(() => result.then(() => this.reportRead()));
  }

  private addPage(page: Schemas['WidgetMessagePage']): void {
    page.items.forEach(message => this.insertMessage(message));
    this.loadEarlierButton.hidden = !page.has_more;
  }

  private insertMessage(message: Message): void {
    if (this.entries.has(message.id)) {
      return;
    }
    const element = renderMessage(message);
    const nextEntry = this.listEntries().find(entry => compareByTime(entry.message, message) > 0);
    this.list.insertBefore(element, nextEntry?.element ?? null);
    this.entries.set(message.id, { message, element });
  }

  private removeEntry(messageId: string): boolean {
    this.entries.get(messageId)?.element.remove();
    return this.entries.delete(messageId);
  }

  private listEntries() {
    return [...this.entries.values()].sort((a, b) => compareByTime(a.message, b.message));
  }

  private async reportRead(): Promise<void> {
    const lastId = this.listEntries().at(-1)?.message.id;
    if (lastId !== undefined && lastId !== this.lastReadId && !document.hidden) {
      this.lastReadId = lastId;
      await this.api.markRead(lastId);
    }
  }
}

function compareByTime(a: Message, b: Message): number {
  return Date.parse(a.created_at) - Date.parse(b.created_at);
}
