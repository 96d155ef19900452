import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { spacing } from '@/components/theme';
import { PRO_BENEFITS, type ProBenefit } from '@/domain/entitlement';
import { strings } from '@/i18n/strings';

const ICONS: Record<ProBenefit, IconName> = {
  materials: 'diamond-outline',
  lengths: 'timer-outline',
  subjects: 'library-outline',
  history: 'business-outline',
  sharing: 'image-outline',
};

export function BenefitList({
  leadBenefit,
}: {
  leadBenefit: ProBenefit | undefined;
}): ReactElement {
  const otherBenefits = PRO_BENEFITS.filter((benefit) => benefit !== leadBenefit);
  return (
    <View style={styles.list}>
      {(leadBenefit ? [leadBenefit, ...otherBenefits] : otherBenefits).map((benefit) => (
        <View key={benefit} style={styles.row}>
          <Icon name={ICONS[benefit]} size={19} color="primary" />
          <Text variant={benefit === leadBenefit ? 'bodyStrong' : 'body'} style={styles.label}>
            {strings.paywall.benefits[benefit]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { alignSelf: 'center', maxWidth: '100%', gap: spacing.sm - 2, marginBottom: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flexShrink: 1 },
});
