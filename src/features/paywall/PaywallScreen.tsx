import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { navigateBack } from '@/components/navigateBack';
import { StatusBarCover } from '@/components/StatusBarCover';
import { Text } from '@/components/Text';
import { spacing } from '@/components/theme';
import { createStylesHook } from '@/components/themeContext';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useIsAfterFirstRender } from '@/components/useIsAfterFirstRender';
import { useSafeHeight } from '@/components/useSafeHeight';
import { PRO_BENEFITS } from '@/domain/entitlement';
import { strings } from '@/i18n/strings';
import { useActivePlan } from '@/state/storeHooks';

import { BenefitList } from './BenefitList';
import { PaywallHero } from './PaywallHero';
import { PlanPicker } from './PlanPicker';
import { usePlans } from './usePlans';
import { useStoreRequest } from './useStoreRequest';

const text = strings.paywall;

/** Below this safe-area height the plans come before the benefits, so that every price shows without scrolling. */
const FULL_OFFER_MIN_HEIGHT = 690;

export function PaywallScreen(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const params = useLocalSearchParams<{ benefit?: string }>();
  const { plansState, selectedPlan, selectPeriod, reloadPlans, hidePlans } = usePlans();
  const { pendingRequest, message, buyPlan, requestRestore, manageSubscription } =
    useStoreRequest(hidePlans);
  const isAfterFirstRender = useIsAfterFirstRender();
  const isCompactLayout = useSafeHeight() < FULL_OFFER_MIN_HEIGHT;
  useAnnouncement(message);
  const isBusy = pendingRequest !== null;

  // A purchase that has just succeeded keeps its screen while the Paywall closes.
  const storedPlan = useActivePlan();
  const activePlan =
    pendingRequest === 'purchase' || pendingRequest === 'restore' ? null : storedPlan;
  const leadBenefit = activePlan ? undefined : PRO_BENEFITS.find((name) => name === params.benefit);
  const title = leadBenefit ? text.headlines[leadBenefit] : text.title;

  function renderMainButton(): ReactElement {
    if (activePlan)
      return <Button label={text.manage} isBusy={isBusy} onPress={manageSubscription} />;
    if (plansState.kind === 'unavailable') {
      return <Button label={strings.common.tryAgain} isDisabled={isBusy} onPress={reloadPlans} />;
    }
    return (
      <Button
        label={selectedPlan ? text.buyPlan(selectedPlan) : text.buy}
        isBusy={pendingRequest === 'purchase'}
        isDisabled={isBusy || !selectedPlan}
        onPress={() => selectedPlan && buyPlan(selectedPlan)}
      />
    );
  }

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <StatusBarCover />
      <ScrollView bounces={false} tabIndex={0} contentContainerStyle={styles.scrollContent}>
        {isAfterFirstRender && (
          <>
            <PaywallHero />
            <View style={[styles.content, activePlan && styles.activeContent]}>
              <View>
                {leadBenefit && (
                  <Text variant="overline" color="primaryText" isCentered>
                    {text.title}
                  </Text>
                )}
                <Text role="heading" variant={leadBenefit ? 'subtitle' : 'title'} isCentered>
                  {activePlan ? text.activeTitle : title}
                </Text>
                <Text variant="note" color="textSecondary" isCentered style={styles.tagline}>
                  {activePlan ? text.activePlan(activePlan) : text.alwaysFree}
                </Text>
              </View>
              {!isCompactLayout && <BenefitList leadBenefit={leadBenefit} />}
              {!activePlan && (
                <PlanPicker
                  plansState={plansState}
                  selectedPlan={selectedPlan}
                  isDisabled={isBusy}
                  onSelect={selectPeriod}
                />
              )}
              {isCompactLayout && <BenefitList leadBenefit={leadBenefit} />}
            </View>
          </>
        )}
      </ScrollView>
      <View style={styles.footer}>
        {message && (
          <Text role="status" variant="note" isCentered>
            {message}
          </Text>
        )}
        {renderMainButton()}
        <Text variant="small" color="textSecondary" isCentered>
          {text.renewal}
        </Text>
        <View style={styles.links}>
          {!activePlan && (
            <Button
              variant="link"
              label={text.restore}
              isBusy={pendingRequest === 'restore'}
              isDisabled={isBusy || plansState.kind === 'loading'}
              onPress={requestRestore}
            />
          )}
          <Button variant="link" label={text.terms} onPress={() => router.navigate('/terms')} />
          <Button variant="link" label={text.privacy} onPress={() => router.navigate('/privacy')} />
        </View>
      </View>
      <View style={[styles.close, { top: insets.top + spacing.md }]}>
        <IconButton icon="close" accessibilityLabel={strings.common.close} onPress={navigateBack} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: { flexGrow: 1 },
  content: { gap: spacing.md + 2, paddingHorizontal: spacing.screen, paddingBottom: spacing.xs },
  activeContent: { gap: spacing.xl, paddingVertical: spacing.xl },
  tagline: { marginTop: 2 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginTop: -spacing.sm,
  },
  close: { position: 'absolute', end: spacing.screen },
}));
