import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { fixedColors, radius, spacing } from '@/components/theme';
import { createStylesHook } from '@/components/themeContext';
import { Touchable } from '@/components/Touchable';
import { useGuardedSave } from '@/components/useGuardedSave';
import { useActions } from '@/state/runtimeContext';
import { useSetting } from '@/state/storeHooks';

import { RowLabel, type RowLabelProps } from './RowLabel';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 18;
const TRACK_PADDING = 3;

interface PreferenceSwitchProps extends Omit<RowLabelProps, 'value'> {
  preference: 'isBreakOfferEnabled' | 'isEndSoundEnabled' | 'isKeepAwakeEnabled';
}

/** The whole row is the switch: the platforms' own control is lower than a touch target. */
export function PreferenceSwitch({ icon, label, preference }: PreferenceSwitchProps): ReactElement {
  const styles = useStyles();
  const { savePreferences } = useActions();
  const trySave = useGuardedSave();
  const isOn = useSetting(preference);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));

  function togglePreference(): void {
    const changes = { [preference]: !isOn };
    trySave(() => savePreferences(changes));
  }

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={togglePreference}
      style={styles.row}
    >
      <RowLabel icon={icon} label={label} />
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingEnd: spacing.lg },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.pill,
    backgroundColor: colors.switchOff,
  },
  trackOn: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    backgroundColor: fixedColors.white,
  },
}));
