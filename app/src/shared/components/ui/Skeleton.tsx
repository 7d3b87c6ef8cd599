import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { colors, radii } from '../../../theme';
import { Card } from './Card';
import { keyframes, Looping } from './Looping';
import { Row, Stack } from './Stack';

const FAINTEST = 0.55;

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
}

export function Skeleton({ width = '100%', height = 14, radius = radii.input }: SkeletonProps) {
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.skeleton }} />;
}

/** Stands in for rows that are loading. */
export function SkeletonRows({ rows = 6 }: { rows?: number }) {
  const { t } = useTranslation();
  return (
    <Looping
      accessible
      role="progressbar"
      aria-label={t('kit.loading')}
      duration={1400}
      css={styles.pulse}
      animate={progress => ({
        opacity: progress.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, FAINTEST, 1] }),
      })}
    >
      <Stack>
        {Array.from({ length: rows }, (_, index) => (
          <Card key={index} padding="md">
            <Row gap="md">
              <Skeleton width={36} height={36} />
              <Stack grow>
                <Skeleton width={index % 2 ? '45%' : '60%'} />
                <Skeleton width={index % 2 ? '70%' : '35%'} height={10} />
              </Stack>
              <Skeleton width={56} />
            </Row>
          </Card>
        ))}
      </Stack>
    </Looping>
  );
}

const styles = StyleSheet.create({
  pulse: keyframes({ '50%': { opacity: FAINTEST } }),
});
