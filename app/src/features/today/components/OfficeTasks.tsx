import { useTranslation } from 'react-i18next';
import { IconTile, ListRow, positionIn, SectionHeading, Stack } from '../../../shared/components';
import { useOfficeTasks } from '../hooks/useOfficeTasks';

export function OfficeTasks() {
  const { t } = useTranslation();
  const tasks = useOfficeTasks();
  if (tasks.length === 0) {
    return null;
  }
  return (
    <Stack>
      <SectionHeading title={t('today.office.title')} />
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
