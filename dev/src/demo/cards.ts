import { DEMO_KEY } from '../gateway/ledger';
import type { Demo } from './demo';

export async function seedCards({ team: { dana } }: Demo): Promise<void> {
  if (dana.app.services.cardGateway) {
    await dana.put('/card-setup', { key: DEMO_KEY });
  }
}
