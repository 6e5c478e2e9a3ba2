import FileCheck from 'lucide-react-native/icons/file-check';
import type { SavedScan } from '../..';
import { counted } from '../../../../base/format';
import { useAppNavigation } from '../../../../shell/routes';
import { Banner, Button, EmptyState, Row, Screen } from '../../../../ui';

export interface SaveResult extends SavedScan {
  folderLabel: string;
  isHidden: boolean;
  pageCount: number;
}

export function SavedView({
  itemId,
  noteId,
  folderLabel,
  isHidden,
  pageCount,
  emptyPageNumbers,
}: SaveResult) {
  const navigation = useAppNavigation();
  const noteSuffix = noteId ? ', and its text is in Notes' : '';
  const emptyPageNoun = emptyPageNumbers.length === 1 ? 'page' : 'pages';
  return (
    <Screen
      title="Scanner"
      footer={
        <>
          <Row wrap gap="sm">
            {!isHidden && (
              <Button
                grow
                kind="secondary"
                label="Open the PDF"
                onPress={() => navigation.push('Viewer', { id: itemId })}
              />
            )}
            {noteId !== null && (
              <Button
                grow
                kind="secondary"
                label="Open the note"
                onPress={() => navigation.push('Note', { id: noteId })}
              />
            )}
          </Row>
          <Button label="Done" onPress={() => navigation.popTo('Tools')} />
        </>
      }
    >
      <EmptyState
        icon={FileCheck}
        tint="green"
        title="Scan saved"
        message={`A PDF of ${counted(pageCount, 'page')} is in ${folderLabel}${noteSuffix}.`}
      />
      {emptyPageNumbers.length > 0 && (
        <Banner
          kind="warning"
          title={`No text was found on ${emptyPageNoun} ${emptyPageNumbers.join(', ')}`}
          message="To be found by search, text has to be printed, upright and in the chosen language."
        />
      )}
    </Screen>
  );
}
