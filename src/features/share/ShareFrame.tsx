import type { ReactElement, Ref } from 'react';
import { StyleSheet, Text, View, type TextStyle } from 'react-native';

import { ColorDot } from '@/components/ColorDot';
import { fonts, THEMES } from '@/components/theme';
import { AppearanceContext } from '@/components/themeContext';
import { formatHours } from '@/i18n/format';
import { strings } from '@/i18n/strings';
import { Backdrop } from '@/scene/Backdrop';
import { Paths } from '@/scene/Paths';
import { Picture } from '@/scene/Picture';

import { LEGEND_ROW_HEIGHT } from './posterLegend';
import { POSTER, type Poster } from './usePoster';

const { colors } = THEMES.dark;
const LABEL_WIDTH = 80;

const TEXT_STYLES = {
  period: { fontFamily: fonts.medium, size: 12, spacing: 1.1, color: colors.textOnSky },
  hours: { fontFamily: fonts.bold, size: 52, spacing: -1.4, color: colors.text },
  tagline: { fontFamily: fonts.regular, size: 15, spacing: 0, color: colors.textOnSky },
  label: { fontFamily: fonts.medium, size: 11, spacing: 0, color: colors.textOnSky },
  subject: { fontFamily: fonts.medium, size: 13, spacing: 0, color: colors.text },
  subjectHours: { fontFamily: fonts.regular, size: 12, spacing: 0, color: colors.textSecondary },
  wordmark: { fontFamily: fonts.medium, size: 11, spacing: 2.4, color: colors.textSecondary },
};

interface PosterTextProps {
  variant: keyof typeof TEXT_STYLES;
  /** Points for each unit of the poster's space. */
  unit: number;
  x: number;
  y: number;
  width: number;
  align?: TextStyle['textAlign'];
  children: string;
}

/** One line at a fixed position, so that no rounding adds up between the preview and an export. */
function PosterText({
  variant,
  unit,
  x,
  y,
  width,
  align = 'left',
  children,
}: PosterTextProps): ReactElement {
  const { fontFamily, size, spacing, color } = TEXT_STYLES[variant];
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={{
        position: 'absolute',
        left: x * unit,
        top: y * unit,
        width: width * unit,
        fontFamily,
        fontSize: size * unit,
        lineHeight: size * 1.25 * unit,
        letterSpacing: spacing * unit,
        textAlign: align,
        color,
      }}
    >
      {children}
    </Text>
  );
}

interface ShareFrameProps {
  poster: Poster;
  /** In points. Everything in the frame is proportional to it. */
  width: number;
  ref?: Ref<View>;
}

/** The 9:16 image, for the preview and for the export. */
export function ShareFrame({ poster, width, ref }: ShareFrameProps): ReactElement {
  const { skyline, legend, completedSeconds } = poster;
  const unit = width / POSTER.width;
  const line = { unit, x: POSTER.margin, width: POSTER.width - 2 * POSTER.margin };
  // The last column may run into the margin, which spreads the columns evenly to the eye.
  const columnWidth = (line.width + POSTER.margin / 2) / legend.columnCount;
  const legendTop = POSTER.legendBottom - legend.height;

  return (
    <AppearanceContext value="dark">
      <View
        ref={ref}
        collapsable={false}
        style={{ width, height: POSTER.height * unit, backgroundColor: colors.background }}
      >
        <Backdrop width={POSTER.width} height={POSTER.height} horizonY={skyline.horizonY} />
        <Picture box={{ x: 0, y: 0, ...POSTER }} style={StyleSheet.absoluteFill}>
          {skyline.drawings.map((paths, index) => (
            <Paths key={index} paths={paths} />
          ))}
        </Picture>
        <PosterText variant="period" {...line} y={42}>
          {poster.period.toUpperCase()}
        </PosterText>
        <PosterText variant="hours" {...line} y={56}>
          {formatHours(completedSeconds)}
        </PosterText>
        <PosterText variant="tagline" {...line} y={118}>
          {completedSeconds > 0 ? strings.share.tagline : strings.share.emptyTagline}
        </PosterText>
        {skyline.labels.map(({ text, x, y }, index) => (
          <PosterText
            key={index}
            variant="label"
            unit={unit}
            x={x - LABEL_WIDTH / 2}
            y={y}
            width={LABEL_WIDTH}
            align="center"
          >
            {text}
          </PosterText>
        ))}
        {legend.entries.map((entry, index) => {
          const x = line.x + (index % legend.columnCount) * columnWidth;
          const y = legendTop + Math.floor(index / legend.columnCount) * LEGEND_ROW_HEIGHT;
          const column = { unit, x: x + 14, width: columnWidth - 18 };
          return (
            <View key={entry.subjectId} style={StyleSheet.absoluteFill}>
              <View style={{ position: 'absolute', left: x * unit, top: (y + 4) * unit }}>
                <ColorDot colorHex={entry.colorHex} size={8 * unit} />
              </View>
              <PosterText variant="subject" {...column} y={y}>
                {entry.name}
              </PosterText>
              <PosterText variant="subjectHours" {...column} y={y + 16}>
                {formatHours(entry.completedSeconds)}
              </PosterText>
            </View>
          );
        })}
        <PosterText variant="wordmark" {...line} y={606} align="center">
          {strings.share.wordmark.toUpperCase()}
        </PosterText>
      </View>
    </AppearanceContext>
  );
}
