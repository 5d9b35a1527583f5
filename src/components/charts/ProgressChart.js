import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path, Polyline } from 'react-native-svg';

import { PROGRESS_SOURCE_LABELS } from '../../config/labels';
import { getMarkerPath, layOutProgressChart } from '../../domain/progressChart';
import { PALETTE, TONES } from '../../theme/colors';
import { formatCount } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { FlexColumn } from '../ui/Flex';
import { ChartLegend } from './ChartLegend';

const CHART_HEIGHT = 150;
const INITIAL_WIDTH = 328;
const LABEL_HEIGHT = 15;

function Marker({ source, path }) {
  const fill = source === 'school_report' ? TONES.goals.accent : PALETTE.surface;
  return <Path d={path} fill={fill} stroke={TONES.goals.accent} strokeWidth={1.5} />;
}

// Labels keep their size so that they stay on their lines. The history below is the text equivalent.
function AxisLabel({ style, children }) {
  return (
    <AppText
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.label, style]}
      variant="small"
    >
      {children}
    </AppText>
  );
}

function getDateLabelStyle(anchor, { plotStart, plotEnd }) {
  const textAlign = { start: 'left', middle: 'center', end: 'right' }[anchor];
  return { bottom: 0, left: plotStart, textAlign, width: plotEnd - plotStart };
}

/** `metric` is 'rating' or 'measurement'. */
export function ProgressChart({ goal, notes, metric }) {
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const chart = layOutProgressChart(goal, notes, metric, { width, height: CHART_HEIGHT });
  if (!chart) {
    return (
      <AppText color={PALETTE.secondaryText}>
        Add a measured value to a progress note to chart it here.
      </AppText>
    );
  }

  const legendEntries = chart.sources.map((source) => ({
    label: PROGRESS_SOURCE_LABELS[source],
    symbol: (
      <Svg height={12} width={12}>
        <Marker path={getMarkerPath(source, 6, 6, 4.5)} source={source} />
      </Svg>
    ),
  }));

  return (
    <FlexColumn
      accessible
      aria-label={`Chart of ${formatCount(chart.points.length, metric)}, listed under Progress history`}
      gap={8}
      role="img"
    >
      <View onLayout={(event) => setWidth(event.nativeEvent.layout.width || INITIAL_WIDTH)}>
        <Svg height={CHART_HEIGHT} width="100%">
          {chart.gridLines.map(({ label, y, isTarget }) => (
            <Line
              key={label}
              stroke={isTarget ? TONES.goals.figure : PALETTE.border}
              strokeDasharray={isTarget ? '5 4' : undefined}
              x1={chart.plotStart}
              x2={chart.plotEnd}
              y1={y}
              y2={y}
            />
          ))}
          <Polyline
            fill="none"
            points={chart.linePoints}
            stroke={TONES.goals.accent}
            strokeLinejoin="round"
            strokeWidth={2}
          />
          {chart.points.map(({ source, markerPath }, index) => (
            <Marker key={index} path={markerPath} source={source} />
          ))}
        </Svg>
        {chart.gridLines.map(({ label, y }) => (
          <AxisLabel key={label} style={{ top: y - LABEL_HEIGHT / 2, width: chart.plotStart }}>
            {label}
          </AxisLabel>
        ))}
        {chart.dateLabels.map(({ text, anchor }) => (
          <AxisLabel key={anchor} style={getDateLabelStyle(anchor, chart)}>
            {text}
          </AxisLabel>
        ))}
      </View>
      <ChartLegend entries={legendEntries} />
    </FlexColumn>
  );
}

const styles = StyleSheet.create({ label: { position: 'absolute' } });
