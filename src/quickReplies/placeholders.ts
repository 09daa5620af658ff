export const PLACEHOLDERS = {
  customer: '{{customer.first_name}}',
  agent: '{{agent.name}}',
  store: '{{store.name}}',
} as const;

export type PlaceholderName = keyof typeof PLACEHOLDERS;
export type PlaceholderValues = Record<PlaceholderName, string>;

export const PLACEHOLDER_NAMES = Object.keys(PLACEHOLDERS) as PlaceholderName[];

const ANY_PLACEHOLDER = /\{\{[^{}]*\}\}/g;
const CUSTOMER = String.raw`\{\{\s*customer\.first_name\s*\}\}`;
const CUSTOMER_AFTER_DEAR = new RegExp(String.raw`\b(dear +)${CUSTOMER}`, 'gi');
const CUSTOMER_AT_SENTENCE_START = new RegExp(`(^|[.!?] +)${CUSTOMER}[,.!?:]* *(.?)`, 'gim');
const CUSTOMER_WITH_SEPARATOR = new RegExp(`[,،]? *${CUSTOMER}`, 'gi');

/** Substitutes in one pass, so a value that looks like a placeholder stays as it is. */
export function fillPlaceholders(body: string, values: PlaceholderValues): string {
  const template = values.customer === '' ? removeCustomerPlaceholder(body) : body;
  return template.replace(ANY_PLACEHOLDER, placeholder => {
    const name = findPlaceholderName(placeholder);
    return name ? values[name] : placeholder;
  });
}

/** Returns the first text in double braces that `fillPlaceholders` would not replace. */
export function findUnknownPlaceholder(body: string): string | undefined {
  return body.match(ANY_PLACEHOLDER)?.find(placeholder => !findPlaceholderName(placeholder));
}

function findPlaceholderName(placeholder: string): PlaceholderName | undefined {
  const canonicalForm = placeholder.replace(/\s/g, '').toLowerCase();
  return PLACEHOLDER_NAMES.find(name => PLACEHOLDERS[name] === canonicalForm);
}

/** Removes the name with its comma: no one word fits both "Hi NAME" and "Thanks, NAME". */
function removeCustomerPlaceholder(body: string): string {
  return body
    .replace(CUSTOMER_AFTER_DEAR, '$1customer')
    .replace(
      CUSTOMER_AT_SENTENCE_START,
      (_match, prefix: string, nextCharacter: string) => prefix + nextCharacter.toUpperCase()
    )
    .replace(CUSTOMER_WITH_SEPARATOR, '');
}
