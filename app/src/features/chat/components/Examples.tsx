import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '../../../services/workspace';
import { Icon, ListRow, positionIn, SkeletonRows, Text } from '../../../shared/components';
import { useExamples } from '../hooks/useExamples';

export interface ExamplesProps {
  jobId?: string;
  onPick(example: string): void;
}

export function Examples({ jobId, onPick }: ExamplesProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { examples, isLoading } = useExamples(jobId);
  return isLoading ? (
    <SkeletonRows rows={4} />
  ) : (
    <View role="group" aria-label={t('chat.examples.title')}>
      {examples.map((example, index) => (
        <ListRow
          key={example}
          position={positionIn(index, examples.length)}
          leading={
            <Icon
              name={example.endsWith('?') ? 'help-circle-outline' : 'create-outline'}
              tone="brand"
            />
          }
          title={<Text>{example}</Text>}
          chevron={false}
          disabled={!isOnline}
          onPress={() => onPick(example)}
        />
      ))}
    </View>
  );
}
