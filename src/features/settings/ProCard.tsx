import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { openPaywall } from '@/components/openPaywall';
import { Text } from '@/components/Text';
import { fixedColors, radius, spacing } from '@/components/theme';
import { Touchable } from '@/components/Touchable';
import { SUBJECT_COLORS } from '@/domain/subject';
import { strings } from '@/i18n/strings';
import { BlockPreview } from '@/scene/BlockPreview';
import { useActivePlan } from '@/state/storeHooks';

export function ProCard(): ReactElement {
  const plan = useActivePlan();
  const status = plan ? strings.paywall.activePlan(plan) : strings.settings.freePlan;
  const action = plan ? strings.settings.manage : strings.settings.seePlans;
  return (
    <Touchable
      aria-label={`${strings.paywall.title}. ${status}. ${action}`}
      onPress={() => openPaywall()}
    >
      <LinearGradient
        colors={fixedColors.proGradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.card}
      >
        <BlockPreview material="marble" colors={[SUBJECT_COLORS.orange]} width={42} minutes={45} />
        <View style={styles.body}>
          <View style={styles.status}>
            <Text variant="heading" style={styles.statusText}>
              {strings.paywall.title}
            </Text>
            <Text variant="caption" style={styles.statusText}>
              {status}
            </Text>
          </View>
          <View style={styles.action}>
            <Text variant="label" style={styles.actionText}>
              {action}
            </Text>
          </View>
        </View>
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',

    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.screen,
    borderRadius: radius.lg,
  },
  // Without room beside the status, the action moves below it.
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  status: { flexGrow: 1, flexShrink: 1 },
  statusText: { color: fixedColors.white },
  action: {
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: fixedColors.white,
  },
  actionText: { color: fixedColors.onProButton },
});
