import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Message } from '@/components/Message';
import { returnToTower } from '@/components/returnToTower';
import { Screen } from '@/components/Screen';
import { spacing } from '@/components/theme';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useSafeHeight } from '@/components/useSafeHeight';
import { strings } from '@/i18n/strings';
import { BlockPreview, SAMPLE_COLORS } from '@/scene/BlockPreview';
import { GapIllustration } from '@/scene/GapIllustration';
import type { ImportPreview } from '@/state/createDataActions';

import { FileContents } from './FileContents';
import { useImportFlow, type ImportStep } from './useImportFlow';

const text = strings.import;
/** Below this safe-area height the file's contents take the place of the illustration. */
const FULL_PREVIEW_MIN_HEIGHT = 640;

function hasAdditions({ additions }: ImportPreview): boolean {
  return additions.subjectCount + additions.blockCount + additions.gapCount > 0;
}

function getStepMessage(step: ImportStep): { title: string; body: string } {
  switch (step.kind) {
    case 'intro':
    case 'reading':
      return { title: text.introTitle, body: text.introBody };
    case 'preview':
    case 'importing':
      return hasAdditions(step.preview)
        ? { title: text.previewTitle, body: text.previewBody(step.preview.additions) }
        : { title: text.nothingNewTitle, body: text.nothingNewBody };
    case 'done':
      return { title: text.doneTitle, body: text.doneBody(step.additions) };
    case 'refused':
      return { title: text.errorTitle, body: text.describeError(step.error) };
    case 'unsaved':
      return { title: text.errorTitle, body: text.writeFailed };
  }
}

export function ImportScreen(): ReactElement {
  const { step, chooseFile, confirmImport } = useImportFlow();
  const message = getStepMessage(step);
  const hasIllustration = useSafeHeight() >= FULL_PREVIEW_MIN_HEIGHT || !('preview' in step);
  useAnnouncement(`${message.title}. ${message.body}`);

  function renderActions(): ReactElement {
    switch (step.kind) {
      case 'intro':
        return <Button icon="document-outline" label={text.choose} onPress={chooseFile} />;
      case 'reading':
        return <Button isBusy label={text.reading} onPress={chooseFile} />;
      case 'importing':
        return <Button isBusy label={text.importing} onPress={chooseFile} />;
      case 'refused':
        return <Button label={text.chooseAnother} onPress={chooseFile} />;
      case 'unsaved':
        return (
          <Button label={strings.common.tryAgain} onPress={() => confirmImport(step.preview)} />
        );
      case 'done':
        return <Button label={strings.common.done} onPress={returnToTower} />;
      case 'preview':
        if (!hasAdditions(step.preview))
          return <Button label={text.chooseAnother} onPress={chooseFile} />;
        return (
          <>
            <Button variant="link" label={text.chooseAnother} onPress={chooseFile} />
            <Button label={text.confirm} onPress={() => confirmImport(step.preview)} />
          </>
        );
    }
  }

  return (
    <Screen title={text.title} navigation="back" footer={renderActions()}>
      <View style={styles.content}>
        {hasIllustration && (
          <View style={styles.illustration}>
            {step.kind === 'refused' || step.kind === 'unsaved' ? (
              <GapIllustration />
            ) : (
              <BlockPreview colors={SAMPLE_COLORS} width={92} hasGlow />
            )}
          </View>
        )}
        <Message {...message} />
        {'preview' in step && <FileContents contents={step.preview.contents} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
  illustration: { alignItems: 'center' },
});
