import { DAY, formatVolts, MINUTE, VOLTS } from '@tracker/shared';
import moment from 'moment';
import { useState } from 'react';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Circle, G, Line as SvgLine, Polyline, Rect, Text as SvgText } from 'react-native-svg';
import Icon from '../../components/Icon';
import Line from '../../components/Line';
import Quiet from '../../components/Quiet';
import { space } from '../../theme';

const HEIGHT = 200;
const EDGE = { left: 34, right: 8, top: 8, bottom: 22 };
// Glitches go far past these, and would flatten all that matters.
const AXIS = { lowest: 10.5, highest: 16.5 };

const clamp = (volts) => Math.min(AXIS.highest, Math.max(AXIS.lowest, volts));

function timeFormat(spanMs) {
  if (spanMs <= 10 * MINUTE) return 'HH:mm:ss';
  return spanMs <= DAY ? 'ddd HH:mm' : 'MMM D';
}

export default function BatteryChart({ chart }) {
  const { colors, tones, fonts } = useTheme();
  const [width, setWidth] = useState(0);
  const [from, to] = [Date.parse(chart.from), Date.parse(chart.to)];
  const values = chart.points.map(({ volts }) => clamp(volts));
  const [lowest, highest] = [Math.min(11.5, ...values) - 0.1, Math.max(13, ...values) + 0.2];

  const plotWidth = width - EDGE.left - EDGE.right;
  const x = (at) =>
    EDGE.left + 4 + (to === from ? 0.5 : (at - from) / (to - from)) * (plotWidth - 8);
  const y = (volts) =>
    EDGE.top + ((highest - clamp(volts)) / (highest - lowest)) * (HEIGHT - EDGE.top - EDGE.bottom);
  const marks = (activity) =>
    chart.points
      .filter((point) => point.activity === activity)
      .map(({ at, volts }) => ({ x: x(Date.parse(at)), y: y(volts) }));

  const label = {
    fontSize: 11,
    fontFamily: fonts.bodySmall.fontFamily,
    fill: colors.onSurfaceVariant,
  };
  const band = (top, bottom, tone) => (
    <Rect
      x={EDGE.left}
      width={plotWidth}
      y={y(top)}
      height={y(bottom) - y(top)}
      fill={tones[tone].soft}
    />
  );
  const level = (volts, tone) => (
    <G key={volts}>
      <SvgLine
        x1={EDGE.left}
        x2={width - EDGE.right}
        y1={y(volts)}
        y2={y(volts)}
        stroke={tone ? tones[tone].strong : colors.outlineVariant}
        strokeDasharray={tone && '4 4'}
      />
      <SvgText
        {...label}
        {...(tone && { fill: tones[tone].strong })}
        x={EDGE.left - 6}
        y={y(volts) + 4}
        textAnchor="end"
      >
        {String(volts)}
      </SvgText>
    </G>
  );
  const time = (at, textAnchor) => (
    <SvgText {...label} x={x(at)} y={HEIGHT - 4} textAnchor={textAnchor}>
      {moment(at).format(timeFormat(to - from))}
    </SvgText>
  );
  const summary = `Battery chart, from ${formatVolts(Math.min(...values))} to ${formatVolts(Math.max(...values))}`;

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={summary}
        style={{ height: HEIGHT }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <Svg width={width} height={HEIGHT}>
            {band(VOLTS.lowUpTo, VOLTS.flatBelow, 'warning')}
            {band(VOLTS.flatBelow, Math.max(lowest, AXIS.lowest), 'danger')}
            {[13, 14, 15, 16].filter((volts) => volts < highest).map((volts) => level(volts))}
            {level(VOLTS.lowUpTo, 'warning')}
            {level(VOLTS.flatBelow, 'danger')}
            <Polyline
              points={marks('resting')
                .map((mark) => `${mark.x},${mark.y}`)
                .join(' ')}
              fill="none"
              stroke={colors.primary}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
            {marks('resting').map((mark, i) => (
              <Circle key={i} cx={mark.x} cy={mark.y} r={2} fill={colors.primary} />
            ))}
            {marks('parked').map((mark, i) => (
              <Circle
                key={i}
                cx={mark.x}
                cy={mark.y}
                r={2.5}
                fill="none"
                stroke={colors.onSurfaceVariant}
                strokeWidth={1.5}
              />
            ))}
            {marks('running').map((mark, i) => (
              <Rect
                key={i}
                x={mark.x - 2.5}
                y={mark.y - 2.5}
                width={5}
                height={5}
                fill={tones.good.strong}
              />
            ))}
            {to > from && time(from, 'start')}
            {to > from ? time(to, 'end') : time(to, 'middle')}
          </Svg>
        )}
      </View>
      <Line wrap gap={space.m}>
        <Key icon="minus-thick" color={colors.primary} label="Resting" />
        <Key icon="circle-outline" color={colors.onSurfaceVariant} label="Just parked" />
        <Key icon="square" color={tones.good.strong} label="Charging" />
      </Line>
      <Quiet variant="bodySmall">
        Resting, it should stay above {VOLTS.lowUpTo} V. Under {VOLTS.flatBelow} V the car may not
        start.
      </Quiet>
    </>
  );
}

const Key = ({ icon, color, label }) => (
  <Line gap={space.xs}>
    <Icon name={icon} size={12} color={color} />
    <Quiet variant="labelMedium">{label}</Quiet>
  </Line>
);
