import { randomUUID } from 'node:crypto';
import type { BusinessPatch } from '@vanclerk/core';
import type { Demo } from './demo';

export async function seedSettings({ team: { dana } }: Demo): Promise<void> {
  await dana.patch(`/businesses/${dana.member.businessId}`, {
    address: '310 Canal Street\nMillbrook, OH 44256',
    phone: '(330) 555-0110',
    email: 'office@brightwell.example',
    taxNumber: '00-1234567',
    paymentInstructions:
      'Checks payable to Brightwell Home Services, or by transfer to Millbrook Savings, account 000123456.',
    labourRateMinor: 12_000,
    defaultMarkup: 0.2,
    taxRates: [
      { id: randomUUID(), name: 'Standard', rate: 0.08, wording: null, isDefault: true },
      {
        id: randomUUID(),
        name: 'Exempt',
        rate: 0,
        wording: 'Exempt from sales tax.',
        isDefault: false,
      },
    ],
  } satisfies BusinessPatch);
  await dana.post('/invites', {
    email: 'noor@brightwell.example',
    name: 'Noor Aziz',
    role: 'technician',
  });
}
