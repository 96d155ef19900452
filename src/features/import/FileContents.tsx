import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { spacing } from '@/components/theme';
import type { DataSummary } from '@/domain/transfer/summarizeData';
import { formatNumber } from '@/i18n/format';
import { strings } from '@/i18n/strings';

export function FileContents({ contents }: { contents: DataSummary }): ReactElement {
  const figures = [
    { label: strings.import.subjects, count: contents.subjectCount },
    { label: strings.import.blocks, count: contents.blockCount },
    { label: strings.import.months, count: contents.monthCount },
  ];
  return (
    <Section title={strings.import.contents}>
      <Card style={styles.card}>
        {figures.map(({ label, count }) => (
          <View key={label} accessible style={styles.figure}>
            <Text variant="subtitle">{formatNumber(count)}</Text>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, padding: spacing.lg },
  figure: { flexGrow: 1, alignItems: 'center' },
});
