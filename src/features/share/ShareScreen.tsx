import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { openPaywall } from '@/components/openPaywall';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { ShareRange } from '@/components/ShareButton';
import { Text } from '@/components/Text';
import { radius, spacing, TOUCH_TARGET_SIZE } from '@/components/theme';
import { createStylesHook } from '@/components/themeContext';
import { useToast } from '@/components/toastContext';
import { Touchable } from '@/components/Touchable';
import { useLayoutBox } from '@/components/useLayoutBox';
import { getShareImageSize } from '@/domain/shareImage';
import { formatHours } from '@/i18n/format';
import { strings } from '@/i18n/strings';
import { useIsPro } from '@/state/storeHooks';

import { ExportFrame } from './ExportFrame';
import { ShareFrame } from './ShareFrame';
import { POSTER, usePoster, type Poster } from './usePoster';

const RANGES = [
  { key: 'month', label: strings.share.thisMonth },
  { key: 'all', label: strings.share.allMonths },
] as const;

function describePoster({ period, completedSeconds, legend }: Poster): string {
  const entries = legend.entries.map(
    (entry) => `${entry.name} ${formatHours(entry.completedSeconds)}`,
  );
  return strings.share.spokenPreview(period, formatHours(completedSeconds), entries);
}

export function ShareScreen(): ReactElement {
  const styles = useStyles();
  const showToast = useToast();
  const isPro = useIsPro();
  const params = useLocalSearchParams<{ range?: string }>();
  const [range, setRange] = useState<ShareRange>(params.range === 'month' ? 'month' : 'all');
  const [stage, handleStageLayout] = useLayoutBox();
  const poster = usePoster(range);
  const imageSize = getShareImageSize(isPro);
  // An export keeps the poster that was on screen when it began.
  const [exportedPoster, setExportedPoster] = useState<Poster | null>(null);

  const footer = (
    <>
      <SegmentedControl
        accessibilityLabel={strings.share.range}
        segments={RANGES.map(({ key, label }) => ({
          key,
          label,
          isSelected: key === range,
          onPress: () => setRange(key),
        }))}
      />
      <Button
        icon="share-outline"
        label={exportedPoster ? strings.share.exporting : strings.share.export}
        isBusy={exportedPoster !== null}
        onPress={() => setExportedPoster(poster)}
      />
      <View style={styles.sizes}>
        <Text variant="caption" color="textSecondary">
          {strings.share.size(imageSize)}
          {!isPro && ' ·'}
        </Text>
        {!isPro && (
          <Touchable onPress={() => openPaywall('sharing')} style={styles.proSize}>
            <Text variant="caption" color="primaryText">
              {strings.share.withPro(strings.share.size(getShareImageSize(true)))}
            </Text>
          </Touchable>
        )}
      </View>
    </>
  );

  return (
    <>
      <Screen title={strings.share.title} navigation="close" footer={footer}>
        <View
          accessible
          role="img"
          aria-label={describePoster(poster)}
          onLayout={handleStageLayout}
          style={styles.stage}
        >
          {stage && (
            <View style={styles.preview}>
              <ShareFrame
                poster={poster}
                width={Math.floor(
                  Math.min(stage.width, (stage.height * POSTER.width) / POSTER.height),
                )}
              />
            </View>
          )}
        </View>
      </Screen>
      {exportedPoster && (
        <ExportFrame
          poster={exportedPoster}
          imageSize={imageSize}
          onFinish={(result) => {
            setExportedPoster(null);
            if (result === 'failed') showToast(strings.share.exportFailed);
          }}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  stage: {
    flexGrow: 1,
    minHeight: 200,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: -spacing.sm,
  },
  preview: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
  },
  sizes: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  proSize: { justifyContent: 'center' },
}));
