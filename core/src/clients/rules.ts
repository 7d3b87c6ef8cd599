import type { Site } from '../records/collections';
import type { SitePatch } from '../records/site';
import { can, type Role } from '../rules/permissions';
import { invalid } from '../rules/refusal';

/** A member who sees no invoices isn't told of them. */
export function checkClientDeletion(role: Role, { hasInvoices }: { hasInvoices: boolean }): void {
  if (hasInvoices) {
    throw invalid(
      'id',
      can(role, 'invoices.manage') ? 'clients.rules.hasInvoices' : 'clients.rules.onlyArchive',
    );
  }
}

export function checkSiteDeletion({ hasWork }: { hasWork: boolean }): void {
  if (hasWork) {
    throw invalid('id', 'clients.rules.siteInUse');
  }
}

/** Maps prefer coordinates, so a new address drops those of the old one. */
export const siteChanges = (site: Pick<Site, 'address'>, patch: SitePatch): SitePatch =>
  patch.address && patch.address !== site.address ? { lat: null, lng: null, ...patch } : patch;
