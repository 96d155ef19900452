import { useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { openPaywall } from '@/components/openPaywall';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { spacing, TOUCH_TARGET_SIZE } from '@/components/theme';
import { useToast } from '@/components/toastContext';
import { Touchable } from '@/components/Touchable';
import { getShareImageSize, type ShareRange } from '@/domain/shareImage';
import { strings } from '@/i18n/strings';
import { useIsPro } from '@/state/storeHooks';

import { ExportFrame } from './ExportFrame';
import { SharePreview } from './SharePreview';

const RANGES = [
  { key: 'month', label: strings.share.thisMonth },
  { key: 'all', label: strings.share.allMonths },
] as const;

export function ShareScreen(): ReactElement {
  const showToast = useToast();
  const isPro = useIsPro();
  const params = useLocalSearchParams<{ range?: string }>();
  const [range, setRange] = useState<ShareRange>(params.range === 'month' ? 'month' : 'all');
  const imageSize = getShareImageSize(isPro);
  // An export keeps the range that was on screen when it began.
  const [exportedRange, setExportedRange] = useState<ShareRange | null>(null);
  // The spinner shows first, and the full-size frame mounts after it.
  const mountedRange = useDeferredValue(exportedRange);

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
        label={exportedRange ? strings.share.exporting : strings.share.export}
        isBusy={exportedRange !== null}
        onPress={() => setExportedRange(range)}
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
        <SharePreview range={range} />
      </Screen>
      {exportedRange && mountedRange && (
        <ExportFrame
          range={exportedRange}
          imageSize={imageSize}
          onFinish={(result) => {
            setExportedRange(null);
            if (result === 'failed') showToast(strings.share.exportFailed);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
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
});
