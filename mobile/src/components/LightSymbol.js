import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import { radius } from '../theme';
import Icon from './Icon';
import { LIGHT_SYMBOLS } from './lightSymbols';

// A dashboard is dark whatever the app's theme, and amber would not show on white.
const DASHBOARD = '#08090B';
const LIGHT_COLORS = { red: '#FF4B40', amber: '#FFB000', green: '#3DDC6B', blue: '#4C9AFF' };
const SYMBOL_SHARE = 0.7;

/** A warning light as the dashboard shows it. It goes beside its name, so screen readers skip it. */
export default function LightSymbol({ light, size = 72 }) {
  const { icon, ...drawing } = LIGHT_SYMBOLS[light.symbol];
  const look = { size: Math.round(size * SYMBOL_SHARE), color: LIGHT_COLORS[light.color] };
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size }]}>
      {icon ? <Icon name={icon} {...look} /> : <Drawing {...drawing} {...look} />}
    </View>
  );
}

function Drawing({ lines, shapes, text, size, color }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48">
      {lines && (
        <Path
          d={lines}
          fill="none"
          stroke={color}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
      {shapes && <Path d={shapes} fill={color} fillRule="evenodd" />}
      {text && <Letters {...text} color={color} />}
    </Svg>
  );
}

const Letters = ({ letters, size, baseline, color }) => (
  <Text
    x={24}
    y={baseline}
    fill={color}
    fontFamily="sans-serif"
    fontSize={size}
    fontWeight="bold"
    textAnchor="middle"
  >
    {letters}
  </Text>
);

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: DASHBOARD,
  },
});
