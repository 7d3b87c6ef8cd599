import { createFormat, dateIn, type Business, type Member } from '@vanclerk/core';
import { useLayoutEffect, useMemo, type ReactNode } from 'react';
import { useDevice } from '../../services/device';
import { speak } from '../../services/language';
import {
  BusinessContext,
  MemberContext,
  TodayContext,
  useCollection,
  useWorkspace,
} from '../../services/workspace';
import { FormatContext } from '../../shared/hooks/useFormat';
import { useNow } from '../../shared/hooks/useNow';

interface RegionProps {
  business: Business;
  member: Member;
  children: ReactNode;
}

function RegionProvider({
  business: { country, currency, timeZone },
  member: { language },
  children,
}: RegionProps) {
  const device = useDevice();
  const today = dateIn(useNow(30_000), timeZone);
  const format = useMemo(
    () => createFormat({ language, country, currency, timeZone }),
    [language, country, currency, timeZone],
  );
  useLayoutEffect(() => speak(device, language), [device, language]);

  return (
    <FormatContext value={format}>
      <TodayContext value={today}>{children}</TodayContext>
    </FormatContext>
  );
}

/** The business and the member as the feed has them, and what follows from the two. */
export function MemberProvider({
  fallback,
  children,
}: {
  fallback: ReactNode;
  children: ReactNode;
}) {
  const { businessId, memberId } = useWorkspace();
  const business = useCollection('businesses').get(businessId);
  const member = useCollection('members').get(memberId);
  if (!business || !member) {
    return fallback;
  }
  return (
    <BusinessContext value={business}>
      <MemberContext value={member}>
        <RegionProvider business={business} member={member}>
          {children}
        </RegionProvider>
      </MemberContext>
    </BusinessContext>
  );
}
