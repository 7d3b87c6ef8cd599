import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Notice, Section, type IconName } from '../../../../shared/components';
import { useOutcome } from '../../hooks/useOutcome';
import type { Review } from '../../hooks/useReview';
import { DraftBadge } from '../DraftBadge';

interface MainSectionProps {
  review: Review;
  icon: IconName;
  children: ReactNode;
}

/** The first section of a draft's form: what it becomes, how it stands, and news from the reader. */
export function MainSection({ review, icon, children }: MainSectionProps) {
  const { t } = useTranslation();
  const { draft, concerns, edits } = review;
  const outcome = useOutcome(draft);
  const isRead = draft.status === 'ready';
  const [startedEmpty] = useState(!isRead);
  const otherType = draft.suggestedDocType !== draft.docType && draft.suggestedDocType;

  const standing =
    concerns.length > 0 ? (
      <Badge tone="amber" label={t('drafts.review.toCheck', { count: concerns.length })} />
    ) : (
      <DraftBadge state="ready" />
    );
  return (
    <Section
      icon={icon}
      title={t(`drafts.outcome.${outcome}.name`)}
      trailing={startedEmpty ? <Badge label={t('drafts.review.byHand')} /> : standing}
    >
      {startedEmpty && isRead && (
        <Notice
          icon="sparkles"
          message={t('drafts.review.readMeanwhile')}
          action={{ label: t('drafts.review.fillIn'), onPress: () => edits.setManual(false) }}
        />
      )}
      {otherType && (
        <Notice
          icon="sparkles"
          message={t(`drafts.review.looksLike.${otherType}`)}
          action={{ label: t('drafts.review.switchType'), onPress: () => review.readAs(otherType) }}
        />
      )}
      {children}
    </Section>
  );
}
