import { useTranslation } from 'react-i18next';
import { Animated, View, type DimensionValue } from 'react-native';
import { colors, radii } from '../../../theme';
import { useLoop } from '../../hooks/useMotion';
import { Card } from './Card';
import { Row, Stack } from './Stack';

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
  const opacity = useLoop(1400).interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.55, 1] });
  return (
    <Animated.View accessible role="progressbar" aria-label={t('kit.loading')} style={{ opacity }}>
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
    </Animated.View>
  );
}
