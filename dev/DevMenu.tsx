import { useState, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

import { BILLING_MODES } from './billing.fake';
import type { DevControls } from './createDevEnvironment';
import { DATASET_NAMES } from './datasets/createDataset';
import { FAULTS } from './injectFaults';

type MenuItem = [label: string, run: () => unknown];

function listMenuSections(controls: DevControls): Record<string, MenuItem[]> {
  const simulateAbsence = (leaveApp: () => void, seconds: number) => () => {
    leaveApp();
    controls.advanceTime(seconds);
    controls.simulateForeground();
  };
  return {
    Time: [
      ...[1, 5, 15, 25, 60].map((minutes): MenuItem => {
        return [`+${minutes} min`, () => controls.advanceTime(minutes * 60)];
      }),
      ['+1 day', () => controls.advanceTime(86_400)],
      ['Set clock back 1 min', () => controls.shiftWallClock(-60)],
    ],
    Lifecycle: [
      ['Leave for 10 s', simulateAbsence(controls.simulateBackground, 10)],
      ['Leave for 30 s', simulateAbsence(controls.simulateBackground, 30)],
      ['Lock for 10 min', simulateAbsence(controls.simulateScreenLock, 600)],
    ],
    'Replace all data': DATASET_NAMES.map((name) => [name, () => controls.seedDatabase(name)]),
    Entitlement: [
      ['Pro', () => controls.setProEntitlement(true)],
      ['Free', () => controls.setProEntitlement(false)],
    ],
    'Billing mode': BILLING_MODES.map((mode) => [mode, () => controls.setBillingMode(mode)]),
    Fault: FAULTS.map((fault) => [fault, () => controls.setFault(fault)]),
  };
}

/** Opens from a narrow tab inside the screen margin, where it covers none of the app's controls. */
export function DevMenu({ controls }: { controls: DevControls }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {isOpen && (
        <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
          {Object.entries(listMenuSections(controls)).map(([title, items]) => (
            <View key={title} style={styles.section}>
              <Text style={styles.title}>{title}</Text>
              {items.map(([label, run]) => (
                <Pressable
                  key={label}
                  role="button"
                  style={styles.item}
                  onPress={() => {
                    setIsOpen(false);
                    run();
                  }}
                >
                  <Text style={styles.label}>{label}</Text>
                </Pressable>
              ))}
            </View>
          ))}
        </ScrollView>
      )}
      <Pressable
        role="button"
        aria-label="Dev menu"
        aria-expanded={isOpen}
        style={styles.tab}
        onPress={() => setIsOpen(!isOpen)}
      >
        <Text style={styles.tabLabel}>{'D\nE\nV'}</Text>
      </Pressable>
    </>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    start: 0,
    top: '30%',
    width: 16,
    paddingVertical: 8,
    borderTopEndRadius: 8,
    borderBottomEndRadius: 8,
    backgroundColor: '#45477A',
  },
  tabLabel: { color: '#FFFFFF', fontSize: 9, textAlign: 'center' },
  panel: {
    position: 'absolute',
    start: 20,
    top: '10%',
    width: 280,
    maxHeight: '80%',
    borderRadius: 12,
    backgroundColor: '#232443',
  },
  panelContent: { padding: 12, gap: 12 },
  section: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  title: { width: '100%', color: '#B9BAD6', fontSize: 12 },
  item: { paddingHorizontal: 10, paddingVertical: 8, borderRadius: 8, backgroundColor: '#45477A' },
  label: { color: '#FFFFFF', fontSize: 13 },
});
