import { useNavigation } from '@react-navigation/native';
import { LIMITS } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { Button, ProgressBar, Row, Section, Stack, Text } from '../../../../shared/components';
import type { Review } from '../../hooks/useReview';
import { DraftBadge } from '../DraftBadge';
import { ReviewBody } from './ReviewBody';

/** A draft that has no fields: it waits, is being read, or has failed. */
export function UnreadReview({ review }: { review: Review }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { draft, state, upload, edits } = review;

  function wordsOf() {
    if (state === 'upload_failed') {
      return [t('drafts.unread.notUploaded'), upload.reason];
    }
    const key =
      state === 'failed'
        ? (`drafts.failures.${draft.failure ?? 'reader_error'}` as const)
        : (`drafts.unread.${state === 'waiting' ? state : 'reading'}` as const);
    return [t(`${key}.title`), t(`${key}.message`, { pages: LIMITS.pagesRead })];
  }
  const [title, message] = wordsOf();

  const retry = { label: t('common.retry'), icon: 'refresh', onPress: review.retry } as const;
  const enterManually = {
    label: t('drafts.enterManually'),
    icon: 'create-outline',
    variant: state === 'failed' ? 'primary' : 'tinted',
    onPress: () => edits.setManual(true),
  } as const;
  const later = {
    label: t('drafts.unread.later'),
    icon: 'time-outline',
    onPress: navigation.goBack,
  } as const;
  const other = (state === 'failed' && retry) || (state === 'waiting' && later);

  return (
    <ReviewBody review={review} main={state === 'upload_failed' ? retry : enterManually}>
      <Section
        icon="scan-outline"
        title={t(`drafts.types.${draft.docType}`)}
        trailing={<DraftBadge state={state} />}
        gap="md"
      >
        <Stack role="status" gap="xs">
          <Text variant="heading">{title}</Text>
          <Text tone="secondary">{message}</Text>
        </Stack>
        {(state === 'uploading' || state === 'reading') && (
          <ProgressBar label={t(`drafts.states.${state}`)} />
        )}
        {other && (
          <Row>
            <Button {...other} variant="secondary" size="pill" />
          </Row>
        )}
      </Section>
    </ReviewBody>
  );
}
