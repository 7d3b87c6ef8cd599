import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Svg, { Polygon } from 'react-native-svg';
import { colors } from '../../../theme';
import type { PageView } from '../hooks/usePageView';

/** A phone decodes an image at the size of its view, so a larger view keeps it sharp when zoomed. */
const SHARPNESS = 3;
const DOUBLE_TAP_ZOOM = 2.5;
/** Keeps the highlight's line off the print. */
const AIR = 3;

interface ZoomablePageProps {
  view: PageView;
  uri: string;
  isDoubt?: boolean;
}

export function ZoomablePage({ view, uri, isDoubt }: ZoomablePageProps) {
  const { t } = useTranslation();
  const {
    zoom,
    turns,
    box,
    page,
    pageCount,
    size: { width, height } = { width: 0, height: 0 },
  } = view;
  const isZoomed = zoom.scale > 1;

  const gesture = useSimultaneousGestures(
    usePinchGesture({
      onUpdate: ({ scaleChange, focalX: x, focalY: y }) => view.scale(scaleChange, { x, y }),
    }),
    usePanGesture({
      enabled: isZoomed,
      averageTouches: true,
      onUpdate: ({ changeX: x, changeY: y }) => view.pan({ x, y }),
    }),
    useTapGesture({
      numberOfTaps: 2,
      maxDistance: 16,
      onActivate: ({ x, y }) => (isZoomed ? view.fit() : view.scale(DOUBLE_TAP_ZOOM, { x, y })),
    }),
  );

  const outline = box?.map(({ x, y }, index) => {
    const opposite = box[(index + 2) % box.length] ?? { x, y };
    const outward = (own: number, other: number) => (Math.sign(own - other) * AIR) / zoom.scale;
    return `${x * width + outward(x, opposite.x)},${y * height + outward(y, opposite.y)}`;
  });
  const transform = [
    { translateX: zoom.x },
    { translateY: zoom.y },
    { scale: zoom.scale },
    { rotate: `${turns * 90}deg` },
  ];

  return (
    <GestureDetector gesture={gesture} touchAction={isZoomed ? 'none' : 'pan-y'}>
      <View collapsable={false} style={[StyleSheet.absoluteFill, styles.centred]}>
        <View style={[styles.centred, styles.page, { width, height, transform }]}>
          <Image
            accessible
            aria-label={t('attachments.viewer.pageOf', { page, total: pageCount })}
            source={{ uri }}
            resizeMode="stretch"
            style={[styles.image, { width: width * SHARPNESS, height: height * SHARPNESS }]}
          />
          {outline && (
            <View
              role="img"
              aria-label={t('attachments.viewer.highlight')}
              style={StyleSheet.absoluteFill}
            >
              <Svg width={width} height={height}>
                <Polygon
                  points={outline.join(' ')}
                  fill={isDoubt ? colors.doubt.tint : colors.focusTint}
                  stroke={isDoubt ? colors.doubt.line : colors.focus}
                  strokeWidth={2.5 / zoom.scale}
                  strokeLinejoin="round"
                />
              </Svg>
            </View>
          )}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  page: { pointerEvents: 'none' },
  image: { transform: [{ scale: 1 / SHARPNESS }] },
});
