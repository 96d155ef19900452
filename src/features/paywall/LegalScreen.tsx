import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { spacing } from '@/components/theme';
import type { LegalDocument } from '@/i18n/legalStrings';
import { strings } from '@/i18n/strings';

function LegalScreen({ title, sections }: LegalDocument): ReactElement {
  return (
    <Screen title={title} navigation="back">
      {sections.map(({ heading, body }) => (
        <View key={heading} style={styles.section}>
          <Text role="heading" variant="heading">
            {heading}
          </Text>
          <Text color="textSecondary">{body}</Text>
        </View>
      ))}
    </Screen>
  );
}

export function TermsScreen(): ReactElement {
  return <LegalScreen {...strings.legal.terms} />;
}

export function PrivacyScreen(): ReactElement {
  return <LegalScreen {...strings.legal.privacy} />;
}

const styles = StyleSheet.create({ section: { gap: spacing.xs } });
