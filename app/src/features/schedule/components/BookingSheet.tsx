import { useNavigation } from '@react-navigation/native';
import { suggestedStart, type CalendarDate, type Job } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useBusiness } from '../../../services/workspace';
import { Button, Sheet } from '../../../shared/components';
import { FormFooter, useAskToLeave } from '../../../shared/forms';
import { BookingFields, useJobForm, useJobWords } from '../../jobs';

interface BookingSheetProps {
  job: Job;
  /** The day in view, for a job that has none. */
  date: CalendarDate;
  onMoved(before: Job): void;
  onClose(): void;
}

/** All that dragging does, by tapping. */
export function BookingSheet({ job, date, onMoved, onClose }: BookingSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useBusiness();
  const { clientOf, streetOf } = useJobWords();
  const start = suggestedStart({ preferredDate: job.preferredDate ?? date }, new Date(), timeZone);
  const { form } = useJobForm(job, { start }, () => {
    onClose();
    onMoved(job);
  });
  const askToLeave = useAskToLeave(form);

  function openJob() {
    onClose();
    navigation.navigate('Job', { id: job.id });
  }

  return (
    <Sheet
      title={job.title}
      subtitle={`${clientOf(job)} · ${streetOf(job)}`}
      onClose={() => askToLeave(onClose)}
      footer={
        <FormFooter form={form}>
          <Button
            variant="secondary"
            label={t('schedule.openJob')}
            onPress={() => askToLeave(openJob)}
          />
        </FormFooter>
      }
    >
      <BookingFields form={form} job={job} />
    </Sheet>
  );
}
