import { useTranslation } from 'react-i18next';
import { IconTile, ListRow, positionIn, SectionHeading, Stack } from '../../../shared/components';
import { useFirstSteps } from '../hooks/useFirstSteps';
import { useOfficeTasks, type OfficeTask } from '../hooks/useOfficeTasks';

export function OfficeTasks() {
  const { t } = useTranslation();
  return (
    <>
      <TaskGroup heading={t('today.firstSteps.title')} tasks={useFirstSteps()} />
      <TaskGroup heading={t('today.office.title')} tasks={useOfficeTasks()} />
    </>
  );
}

function TaskGroup({ heading, tasks }: { heading: string; tasks: OfficeTask[] }) {
  if (tasks.length === 0) {
    return null;
  }
  return (
    <Stack>
      <SectionHeading title={heading} />
      <Stack gap="none">
        {tasks.map(({ icon, tone, title, subtitle, open }, index) => (
          <ListRow
            key={icon}
            position={positionIn(index, tasks.length)}
            leading={<IconTile icon={icon} tone={tone} />}
            title={title}
            subtitle={subtitle}
            onPress={open}
          />
        ))}
      </Stack>
    </Stack>
  );
}
