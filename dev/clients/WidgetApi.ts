import type { AxiosInstance } from 'axios';

import { createHttpClient, postFile } from './httpClient';
import type { Schemas } from './schemas';

export type Visitor = Schemas['VisitorSession'] &
  Pick<Schemas['InboundMessage'], 'store_id' | 'visitor_name' | 'visitor_email'>;

export async function createVisitor(
  apiUrl: string,
  storeId: string,
  name: string
): Promise<Visitor> {
  const { data: session } = await createHttpClient(apiUrl).post<Schemas['VisitorSession']>(
    '/widget/sessions',
    { store_id: storeId }
  );
  return { ...session, store_id: storeId, visitor_name: name };
}

/** The widget API's HTTP routes, called as one visitor. Runs in browsers and in Node. */
export class WidgetApi {
  readonly http: AxiosInstance;
  readonly socketUrl: string;
  readonly socketProtocols: string[];

  constructor(
    apiUrl: string,
    readonly visitor: Visitor
  ) {
    this.http = createHttpClient(apiUrl, visitor.visitor_token);
    this.socketUrl = `${apiUrl.replace(/^http/, 'ws')}/widget/ws`;
    this.socketProtocols = ['bearer', visitor.visitor_token];
  }

  async sendMessage(
    text: string | null,
    fields: Partial<Schemas['InboundMessage']> = {}
  ): Promise<Schemas['WidgetMessage']> {
    const { visitor_token, ...identity } = this.visitor;
    const form: Schemas['InboundMessage'] = {
      ...identity,
      text,
      sent_at: new Date().toISOString(),
      client_id: crypto.randomUUID(),
      ...fields,
    };
    return (await this.http.post<Schemas['WidgetMessage']>('/widget/messages', form)).data;
  }

  /** Returns the newest page, or the page that precedes the message id `before`. */
  async fetchMessagePage(before?: string): Promise<Schemas['WidgetMessagePage']> {
    const config = { params: { before } };
    return (await this.http.get<Schemas['WidgetMessagePage']>('/widget/messages', config)).data;
  }

  uploadFile(file: File): Promise<Schemas['Attachment']> {
    return postFile(this.http, '/widget/media', file);
  }

  async markRead(messageId: string): Promise<void> {
    await this.http.put('/widget/read-state', { message_id: messageId });
  }

  async eraseData(): Promise<void> {
    await this.http.delete('/widget/customer');
  }
}
