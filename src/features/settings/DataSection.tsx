import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { strings } from '@/i18n/strings';
import { useActions } from '@/state/runtimeContext';

import { DeleteDataSheet } from './DeleteDataSheet';
import { SettingsRow } from './SettingsRow';
import { useRowTask } from './useRowTask';

const text = strings.settings;

export function DataSection(): ReactElement {
  const { exportData, deleteAllData } = useActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const exportTask = useRowTask(() => exportData().then(() => text.exported), text.exportFailed);
  const deleteTask = useRowTask(() => {
    deleteAllData();
    router.navigate('/');
    return text.deleted;
  }, text.deleteFailed);

  return (
    <Section title={text.data}>
      <RowGroup>
        <SettingsRow icon="share-outline" label={text.exportData} {...exportTask} />
        <SettingsRow
          icon="download-outline"
          label={text.importData}
          onPress={() => router.navigate('/import')}
        />
        <SettingsRow
          icon="trash-outline"
          label={text.deleteData}
          isBusy={deleteTask.isBusy}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      {isConfirming && (
        <DeleteDataSheet
          onCancel={() => setIsConfirming(false)}
          onConfirm={() => {
            setIsConfirming(false);
            deleteTask.onPress();
          }}
        />
      )}
    </Section>
  );
}
