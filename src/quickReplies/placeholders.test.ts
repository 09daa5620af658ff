import fc from 'fast-check';

import { fillPlaceholders, findUnknownPlaceholder } from './placeholders';

const VALUES = { customer: 'Maya', agent: 'Ana Silva', store: 'Fern & Field' };

it('fills in every placeholder', () => {
  const body = "Hi {{customer.first_name}}, I'm {{agent.name}} from {{store.name}}.";

  expect(fillPlaceholders(body, VALUES)).toBe("Hi Maya, I'm Ana Silva from Fern & Field.");
});

it('accepts spaces and capitals inside the braces', () => {
  expect(fillPlaceholders('{{ Customer.First_Name }}', VALUES)).toBe('Maya');
});

it('keeps an unknown placeholder', () => {
  expect(fillPlaceholders('Order {{order.id}}', VALUES)).toBe('Order {{order.id}}');
});

it('inserts any name literally', () => {
  const name = fc.string({
    unit: fc.constantFrom('$&', '$1', '{{agent.name}}', '{{', '}}', 'é', '🌿'),
    minLength: 1,
  });
  fc.assert(
    fc.property(name, customer => {
      expect(fillPlaceholders('Hi {{customer.first_name}}!', { ...VALUES, customer })).toBe(
        `Hi ${customer}!`
      );
    }),
    { seed: 1 }
  );
});

it.each([
  ['Hi NAME, welcome!', 'Hi, welcome!'],
  ['Hi NAME!', 'Hi!'],
  ['Thanks, NAME!', 'Thanks!'],
  ['Sorry, NAME, it is sold out.', 'Sorry, it is sold out.'],
  ['NAME, your order has shipped.', 'Your order has shipped.'],
  ['Good news! NAME, it is back.', 'Good news! It is back.'],
  ['Hello\nNAME, it is back.', 'Hello\nIt is back.'],
  ['Dear NAME,', 'Dear customer,'],
  ['مرحبًا NAME، أهلاً بك', 'مرحبًا، أهلاً بك'],
])('turns %j into %j for a visitor without a name', (template, expected) => {
  const body = template.replace('NAME', '{{customer.first_name}}');

  expect(fillPlaceholders(body, { ...VALUES, customer: '' })).toBe(expected);
});

it('finds a misspelled placeholder', () => {
  expect(findUnknownPlaceholder('{{agent.name}} and {{customer.name}}')).toBe('{{customer.name}}');
});
