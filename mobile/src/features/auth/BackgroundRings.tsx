import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useIsWide, usePalette } from '../../ui';

const RING_RADII = [24, 42, 60, 78];

/** Decoration behind the brand panel. On phones it fills the page, to reach under the status bar and the form's corners. */
export function BackgroundRings() {
  const { accent } = usePalette();
  const isWide = useIsWide();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, isWide && styles.wideRings]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="xMaxYMin slice">
        {RING_RADII.map(radius => (
          <Circle key={radius} cx={100} cy={0} r={isWide ? radius : radius * 0.7} fill={accent} fillOpacity={0.045} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  wideRings: { right: '50%' },
});
