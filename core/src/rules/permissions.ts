import { Refusal } from './refusal';

export const ROLES = ['admin', 'dispatcher', 'technician'] as const;

export type Role = (typeof ROLES)[number];

/** Which of the business's records a permission covers. Each record says what "own" means. */
export type Reach = 'all' | 'own' | 'none';

// prettier-ignore
const PERMISSIONS = {
  //                     admin  dispatcher  technician
  'business.read':      ['all', 'all',  'all'],
  'business.rates':     ['all', 'all',  'none'],
  'business.manage':    ['all', 'none', 'none'],
  'team.read':          ['all', 'all',  'all'],
  'team.profile':       ['all', 'own',  'own'],
  'team.manage':        ['all', 'none', 'none'],
  'clients.read':       ['all', 'all',  'own'],
  'clients.write':      ['all', 'all',  'none'],
  'requests.read':      ['all', 'all',  'own'],
  'requests.add':       ['all', 'all',  'own'],
  'requests.write':     ['all', 'all',  'none'],
  'quotes.manage':      ['all', 'all',  'none'],
  'jobs.read':          ['all', 'all',  'own'],
  'jobs.work':          ['all', 'all',  'own'],
  'jobs.write':         ['all', 'all',  'none'],
  'jobs.reopen':        ['all', 'none', 'none'],
  'invoices.manage':    ['all', 'none', 'none'],
  'margins.manage':     ['all', 'none', 'none'],
  'parts.read':         ['all', 'all',  'all'],
  'parts.add':          ['all', 'all',  'all'],
  'parts.write':        ['all', 'all',  'none'],
  'expenses.manage':    ['all', 'own',  'own'],
  'expenses.repay':     ['all', 'none', 'none'],
  'drafts.manage':      ['all', 'own',  'own'],
  'attachments.manage': ['all', 'own',  'own'],
  'chat.use':           ['own', 'own',  'own'],
} as const satisfies Record<string, readonly [Reach, Reach, Reach]>;

export type Permission = keyof typeof PERMISSIONS;

export const reachOf = (role: Role, permission: Permission): Reach =>
  PERMISSIONS[permission][ROLES.indexOf(role)] ?? 'none';

export const can = (role: Role, permission: Permission) => reachOf(role, permission) !== 'none';

export function assertCan(role: Role, permission: Permission): void {
  if (!can(role, permission)) {
    throw new Refusal('forbidden', 'errors.forbidden');
  }
}
