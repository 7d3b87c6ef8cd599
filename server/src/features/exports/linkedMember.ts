import { createFormat, notFound, translator } from '@vanclerk/core';
import { readAs } from '../../records/context';
import type { Services } from '../../services';
import { members } from '../members/model';

/** The member of a signed link, as they are now: they may have been demoted or removed since. */
export async function readAsLinkedMember(services: Services, id: string) {
  const member = await services.database.findOne(members, { id, active: true });
  if (!member) {
    throw notFound();
  }
  const context = await readAs(services, member);
  const { language } = member;
  return {
    ...context,
    t: translator(language),
    format: createFormat({ ...context.business, language }),
  };
}
