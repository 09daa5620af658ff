import { isAxiosError } from 'axios';

import type { Schemas } from '../../clients/schemas';

export function getElement<Type extends HTMLElement>(id: string, type: new () => Type): Type {
  const element = document.getElementById(id);
  if (!(element instanceof type)) {
    throw new Error(`index.html has no ${type.name} with id=${id}`);
  }
  return element;
}

/** A string in `children` becomes a text node, so it is never parsed as HTML. */
export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  children: (Node | string)[] = []
): HTMLElementTagNameMap[Tag] {
  const element = Object.assign(document.createElement(tag), properties);
  element.append(...children);
  return element;
}

/** Runs `action`, and shows its failure at the bottom of the widget. */
export function runAction(action: () => Promise<void>): void {
  action().catch((error: unknown) => showError(describeError(error)));
}

export function showError(message: string | null): void {
  const errorElement = getElement('error', HTMLElement);
  errorElement.textContent = message;
  errorElement.hidden = message === null;
}

function describeError(error: unknown): string {
  if (isAxiosError<Schemas['ErrorResponse']>(error)) {
    return error.response?.data.detail ?? 'We can’t reach the store. Please try again.';
  }
  return String(error);
}
