import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { Icon } from '@/components/Icon';
import { openPaywall } from '@/components/openPaywall';
import { Text } from '@/components/Text';
import { spacing } from '@/components/theme';
import { Touchable } from '@/components/Touchable';
import type { Subject } from '@/domain/subject';
import { formatHours } from '@/i18n/format';
import { strings } from '@/i18n/strings';
import { BlockPreview } from '@/scene/BlockPreview';

interface SubjectSummaryProps extends Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  subject: Subject;
  completedSeconds: number;
  isReadOnly?: boolean;
}

/** The tappable part of a row: a subject's block, name and total. It opens the editor. */
export function SubjectSummary({
  subject,
  completedSeconds,
  isReadOnly = false,
  ...accessibilityProps
}: SubjectSummaryProps): ReactElement {
  const label = strings.subjects.spokenRow(subject.name, completedSeconds);

  function handlePress(): void {
    if (isReadOnly) openPaywall('subjects');
    else router.navigate({ pathname: '/subject/[id]', params: { id: subject.id } });
  }

  return (
    <Touchable
      {...accessibilityProps}
      aria-label={isReadOnly ? strings.common.needsPro(label) : label}
      onPress={handlePress}
      style={styles.summary}
    >
      <View style={(subject.archived || isReadOnly) && styles.faded}>
        <BlockPreview colors={[subject.colorHex]} width={38} minutes={45} />
      </View>
      <View style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {subject.name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatHours(completedSeconds)}
        </Text>
      </View>
      {isReadOnly && <Icon name="lock-closed" size={16} color="textSecondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md + 2,
    paddingHorizontal: spacing.lg + 2,
    paddingVertical: spacing.md + 2,
  },
  faded: { opacity: 0.55 },
  text: { flex: 1 },
});
