import { TEST_LOGINS, type Account } from '../identity/testLogins';

/** A message without `agent` is the customer's. */
interface SampleMessage {
  agent?: Account;
  text: string;
}

export interface SampleChat {
  customerName: string;
  email?: string;
  pageUrl?: string;
  messages: SampleMessage[];
  isClosed?: boolean;
}

const { sam, jo, noor } = TEST_LOGINS;

/** Oldest first, so the last chat is at the top of the inbox. */
export const SAMPLE_CHATS: SampleChat[] = [
  {
    customerName: 'Hannah Weiss',
    email: 'hannah.weiss@example.com',
    isClosed: true,
    messages: [
      { text: 'Can I change the delivery address on order 10388?' },
      { agent: noor, text: 'Of course. What is the new address?' },
      { text: '14 Linden Road, Bristol BS6 7RJ' },
      { agent: noor, text: 'Done. It ships tomorrow, and you will get a tracking link.' },
      { text: 'Perfect, thank you!' },
    ],
  },
  {
    customerName: 'Tom Novak',
    pageUrl: 'https://shop.example.com/products/linen-apron',
    messages: [
      { text: 'Does the linen apron shrink in the wash?' },
      { agent: sam, text: 'It is pre-washed, so hardly at all. Wash it at 40°C and line dry.' },
    ],
  },
  {
    customerName: 'ليلى حداد',
    messages: [{ text: 'مرحباً، هل تشحنون إلى الأردن؟' }],
  },
  {
    customerName: 'Priya Raman',
    email: 'priya.raman@example.com',
    messages: [
      { text: 'I need 24 small planters for a wedding on the 18th. Is that possible?' },
      {
        agent: jo,
        text: 'Congratulations! We have 30 in sage and 12 in white. Which do you prefer?',
      },
      { text: 'Sage, please 🌿' },
    ],
  },
  {
    customerName: 'Luca Bianchi',
    pageUrl: 'https://shop.example.com/products/stoneware-jug',
    messages: [{ text: 'Hi! Is the blue jug back in stock?' }, { text: 'The 1 litre one.' }],
  },
  {
    customerName: 'Maya Okafor',
    email: 'maya.okafor@example.com',
    pageUrl: 'https://shop.example.com/orders/10482',
    messages: [
      { text: 'Hello, my order 10482 came today.' },
      { agent: sam, text: 'Hi Maya! Is everything all right with it?' },
      { text: 'The large planter arrived cracked. I want a refund please' },
    ],
  },
];
