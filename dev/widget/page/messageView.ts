import type { Schemas } from '../../clients/schemas';
import { createElement } from './dom';

export function renderMessage(message: Schemas['WidgetMessage']): HTMLElement {
  const parts = message.attachments.map(renderAttachment);
  if (message.body) {
    parts.push(createElement('p', { className: 'bubble', dir: 'auto' }, [message.body]));
  }
  if (message.reactions.length > 0) {
    const text = message.reactions.map(({ emoji, count }) => `${emoji} ${count}`).join('  ');
    parts.push(createElement('span', { className: 'reactions' }, [text]));
  }
  parts.push(createElement('small', {}, [formatCaption(message)]));

  const className = message.sender_type === 'customer' ? 'message own' : 'message';
  return createElement('li', { className }, parts);
}

function renderAttachment({ kind, name, url, thumbnail_url }: Schemas['Attachment']): HTMLElement {
  const link = { href: url, target: '_blank', rel: 'noopener' };
  switch (kind) {
    case 'image':
      return createElement('a', link, [
        createElement('img', { src: thumbnail_url ?? url, alt: name }),
      ]);
    case 'video':
      return createElement('video', { src: url, controls: true, title: name });
    case 'document':
      return createElement('a', { ...link, className: 'bubble' }, [name]);
  }
}

function formatCaption(message: Schemas['WidgetMessage']): string {
  return [
    message.sender_type === 'system_auto' ? 'Automatic reply' : null,
    message.sender_type === 'agent' ? message.sender_name : null,
    new Date(message.created_at).toLocaleTimeString([], { timeStyle: 'short' }),
    message.edited_at === null ? null : 'edited',
  ]
    .filter(Boolean)
    .join(' · ');
}
