import { useState, type ReactElement } from 'react';

import { openPaywall } from '@/components/openPaywall';
import { SegmentedControl, type Segment } from '@/components/SegmentedControl';
import { useGuardedSave } from '@/components/useGuardedSave';
import {
  getEffectiveLengthSeconds,
  isPresetLength,
  PRESET_LENGTHS_SECONDS,
} from '@/domain/sessionLength';
import { MINUTE_SECONDS } from '@/domain/time';
import { formatNumber } from '@/i18n/format';
import { strings } from '@/i18n/strings';
import { useActions } from '@/state/runtimeContext';
import { useIsPro, useSetting } from '@/state/storeHooks';

import { CustomLengthSheet } from './CustomLengthSheet';

export function LengthPicker(): ReactElement {
  const { savePreferences } = useActions();
  const trySave = useGuardedSave();
  const isPro = useIsPro();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const lengthSeconds = getEffectiveLengthSeconds(useSetting('lastLengthSeconds'), isPro);
  const selectedMinutes = lengthSeconds / MINUTE_SECONDS;
  const isCustom = !isPresetLength(lengthSeconds);

  function selectLength(minutes: number): void {
    setIsSheetOpen(false);
    trySave(() => savePreferences({ lastLengthSeconds: minutes * MINUTE_SECONDS }));
  }

  const presetSegments = PRESET_LENGTHS_SECONDS.map((seconds): Segment => {
    const minutes = seconds / MINUTE_SECONDS;
    const isSelected = minutes === selectedMinutes;
    return {
      key: minutes,
      label: isSelected ? strings.tower.minutes(minutes) : formatNumber(minutes),
      accessibilityLabel: strings.tower.spokenMinutes(minutes),
      isSelected,
      onPress: () => selectLength(minutes),
    };
  });

  const { custom } = strings.tower;
  const unselectedCustomLabel = isPro ? custom : strings.common.needsPro(custom);
  const customSegment: Segment = {
    key: 'custom',
    label: isCustom ? strings.tower.minutes(selectedMinutes) : custom,
    accessibilityLabel: isCustom
      ? strings.tower.spokenCustom(selectedMinutes)
      : unselectedCustomLabel,
    isSelected: isCustom,
    isLocked: !isPro,
    onPress: () => (isPro ? setIsSheetOpen(true) : openPaywall('lengths')),
  };

  return (
    <>
      <SegmentedControl
        accessibilityLabel={strings.tower.length}
        segments={[...presetSegments, customSegment]}
      />
      {isSheetOpen && (
        <CustomLengthSheet
          initialMinutes={selectedMinutes}
          onConfirm={selectLength}
          onCancel={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
