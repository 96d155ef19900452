import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { OptionRow } from '@/components/OptionRow';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { spacing } from '@/components/theme';
import { useAnnouncement } from '@/components/useAnnouncement';
import type { Plan, PlanPeriod } from '@/domain/entitlement';
import { strings } from '@/i18n/strings';

import type { PlansState } from './usePlans';

const text = strings.paywall;

interface PlanPickerProps {
  plansState: PlansState;
  selectedPlan: Plan | undefined;
  isDisabled: boolean;
  onSelect: (period: PlanPeriod) => void;
}

export function PlanPicker({
  plansState,
  selectedPlan,
  isDisabled,
  onSelect,
}: PlanPickerProps): ReactElement {
  useAnnouncement(plansState.kind === 'unavailable' ? text.results.unavailable : null);

  switch (plansState.kind) {
    case 'loading':
      return (
        <Card style={styles.status}>
          <Spinner />
          <Text variant="note" color="textSecondary" isCentered>
            {text.loading}
          </Text>
        </Card>
      );
    case 'unavailable':
      return (
        <Card style={styles.status}>
          <Icon name="cloud-offline-outline" size={28} color="textSecondary" />
          <Text variant="bodyStrong" isCentered>
            {text.results.unavailable}
          </Text>
          <Text variant="note" color="textSecondary" isCentered>
            {text.unavailableBody}
          </Text>
        </Card>
      );
    case 'loaded':
      return (
        <View role="radiogroup" aria-label={text.plans} style={styles.plans}>
          {plansState.plans.map((plan) => (
            <OptionRow
              key={plan.period}
              label={text.planNames[plan.period]}
              value={text.price(plan)}
              isSelected={plan === selectedPlan}
              isDisabled={isDisabled}
              onPress={() => onSelect(plan.period)}
            />
          ))}
        </View>
      );
  }
}

const styles = StyleSheet.create({
  plans: { gap: spacing.sm },
  // As high as the three plans, so that nothing moves when they arrive.
  status: {
    minHeight: 172,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
});
