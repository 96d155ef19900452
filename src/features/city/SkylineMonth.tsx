import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { openPaywall } from '@/components/openPaywall';
import { Text } from '@/components/Text';
import { radius, spacing } from '@/components/theme';
import { createStylesHook, useTheme } from '@/components/themeContext';
import { Touchable } from '@/components/Touchable';
import type { CityMonth } from '@/domain/city';
import type { MonthKey } from '@/domain/monthKey';
import { formatMonthAndYear, formatShortHours, formatShortMonth, formatYear } from '@/i18n/format';
import { strings } from '@/i18n/strings';
import { estimateTowerMinutes, getStackHeight, stackBlocks } from '@/scene/blockStack';
import { getSilhouettePaths, getTowerPaths } from '@/scene/drawTower';
import { SkylineTower } from '@/scene/SkylineTower';
import { useMonthSessions } from '@/state/historyQueries';

export const MONTH_LABEL_HEIGHT = 54;

/** The labels share a fixed pitch. The month detail repeats them at the user's full text size. */
const MAX_FONT_SCALE = 1.2;

interface MonthTowerProps {
  month: CityMonth;
  halfWidth: number;
  scale: number;
}

function BuiltTower({ month, halfWidth, scale }: MonthTowerProps): ReactElement {
  const { scene } = useTheme();
  const base = { x: 0, y: 0, halfWidth };
  const segments = stackBlocks(useMonthSessions(month.monthKey), scale);
  return (
    <SkylineTower
      base={base}
      height={getStackHeight(segments)}
      paths={getTowerPaths(base, segments, scene)}
    >
      {segments.length > 0 && (
        <Text variant="captionStrong" color="textOnSky" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatShortHours(month.completedSeconds)}
        </Text>
      )}
    </SkylineTower>
  );
}

function LockedTower({ month, halfWidth, scale }: MonthTowerProps): ReactElement {
  const { scene } = useTheme();
  const base = { x: 0, y: 0, halfWidth };
  const height = estimateTowerMinutes(month) * scale;
  return (
    <SkylineTower base={base} height={height} paths={getSilhouettePaths(base, height, scene)}>
      <Icon name="lock-closed" size={14} color="textOnSky" />
    </SkylineTower>
  );
}

interface SkylineMonthProps extends MonthTowerProps {
  pitch: number;
  isSelected: boolean;
  onSelect: (monthKey: MonthKey) => void;
}

export function SkylineMonth({
  month,
  halfWidth,
  scale,
  pitch,
  isSelected,
  onSelect,
}: SkylineMonthProps): ReactElement {
  const styles = useStyles();
  const { monthKey, isLocked } = month;
  const Tower = isLocked ? LockedTower : BuiltTower;
  return (
    <Touchable
      role={isLocked ? 'button' : 'radio'}
      aria-checked={isLocked ? undefined : isSelected}
      aria-label={
        isLocked
          ? strings.common.needsPro(formatMonthAndYear(monthKey))
          : strings.city.spokenMonth(month)
      }
      onPress={() => (isLocked ? openPaywall('history') : onSelect(monthKey))}
      style={[styles.month, { width: pitch }]}
    >
      <Tower month={month} halfWidth={halfWidth} scale={scale} />
      <View style={styles.label}>
        <View style={[styles.pill, isSelected && styles.selectedPill]}>
          <Text
            variant="captionStrong"
            color={isSelected ? 'onPrimary' : 'textOnSky'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {formatShortMonth(monthKey)}
          </Text>
        </View>
        <Text variant="small" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatYear(monthKey)}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  month: { height: '100%', justifyContent: 'flex-end' },
  label: { height: MONTH_LABEL_HEIGHT, alignItems: 'center', gap: 2, paddingTop: spacing.sm - 2 },
  pill: { paddingHorizontal: spacing.md, paddingVertical: 3, borderRadius: radius.pill },
  selectedPill: { backgroundColor: colors.primary },
}));
