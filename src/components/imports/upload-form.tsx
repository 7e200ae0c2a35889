import { YStack } from '@tamagui/stacks';
import { useState, type ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { OptionSheet, type SheetOption } from '@/components/ui/option-sheet';
import { useUploadImport } from '@/hooks/queries/use-import-mutations';
import { useServices } from '@/hooks/use-runtime';
import { hasErrorCode } from '@/lib/api/api-error';
import { getErrorMessage } from '@/lib/api/error-messages';
import type { LetterboxdKind } from '@/lib/api/generated';
import { formatList } from '@/lib/format/text';
import type { ImportUpload } from '@/lib/imports/upload';
import { showErrorToast } from '@/lib/toast';

import { UploadTextSheet } from './upload-text-sheet';

const MAX_NAME_COUNT = 2;

const LETTERBOXD_OPTIONS: SheetOption<LetterboxdKind>[] = [
  { value: 'watchlist', label: 'My watchlist' },
  { value: 'watched', label: 'Films I have watched' },
  { value: 'likes', label: 'Films I like' },
];

type SheetName = 'text' | 'password' | 'letterboxdKind';

/** Returns the sheet in which the user can correct `upload`. */
function getCorrectionSheet(error: unknown, upload: ImportUpload): SheetName | null {
  if (hasErrorCode(error, 'import_kind_required')) return 'letterboxdKind';
  if (hasErrorCode(error, 'import_password_required')) return 'password';
  if (hasErrorCode(error, 'import_password_invalid')) return 'password';
  return upload.text ? 'text' : null;
}

interface UploadFormProps {
  onUploaded: (importId: string) => void;
}

export function UploadForm({ onUploaded }: UploadFormProps): ReactElement {
  const { filePicker, errorReporter } = useServices();
  const {
    mutateAsync,
    isPending,
    error,
    variables: lastUpload = { files: [] },
  } = useUploadImport();
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const fileNames = formatList(
    lastUpload.files.map(({ name }) => name),
    MAX_NAME_COUNT,
  );
  const errorMessage = error ? getErrorMessage(error) : undefined;
  const closeSheet = (): void => setSheetName(null);

  function sendUpload(upload: ImportUpload): void {
    mutateAsync(upload).then(
      (importId) => {
        closeSheet();
        onUploaded(importId);
      },
      (uploadError: unknown) => setSheetName(getCorrectionSheet(uploadError, upload)),
    );
  }

  async function pickFiles(): Promise<void> {
    try {
      const files = await filePicker.pickFiles();
      if (files.length > 0) sendUpload({ files });
    } catch (pickerError) {
      errorReporter.reportError(pickerError);
      showErrorToast('Couldn’t open that file. Save it to this phone and try again.');
    }
  }

  return (
    <YStack gap="sm" paddingTop="xl">
      {error && fileNames && sheetName === null ? (
        <Banner
          icon="warning"
          tone="danger"
          title={`Couldn’t import ${fileNames}`}
          message={errorMessage}
        />
      ) : null}
      <Button
        icon="document"
        label={isPending ? 'Reading your list' : 'Choose files'}
        isLoading={isPending}
        onPress={pickFiles}
      />
      <Button
        variant="secondary"
        icon="copy"
        label="Paste a list"
        isDisabled={isPending}
        onPress={() => setSheetName('text')}
      />
      <UploadTextSheet
        isOpen={sheetName === 'text'}
        onClose={closeSheet}
        title="Paste a list"
        description="One title or link on each line. A year helps to find the right one."
        field={{
          label: 'Titles or links',
          multiline: true,
          numberOfLines: 7,
          error: lastUpload.text && errorMessage,
        }}
        submitLabel="Find these titles"
        isPending={isPending}
        onSubmit={(text) => sendUpload({ files: [], text })}
      />
      <UploadTextSheet
        isOpen={sheetName === 'password'}
        onClose={closeSheet}
        title="This ZIP has a password"
        description="TV Time sent it in a separate email. It only opens the file and isn’t stored."
        field={{
          label: 'Password',
          secureTextEntry: true,
          autoComplete: 'off',
          returnKeyType: 'go',
          error: hasErrorCode(error, 'import_password_invalid') ? errorMessage : undefined,
        }}
        submitLabel="Open the file"
        isPending={isPending}
        onSubmit={(password) => sendUpload({ ...lastUpload, password })}
      />
      <OptionSheet
        isOpen={sheetName === 'letterboxdKind'}
        onClose={closeSheet}
        title="What is in this Letterboxd file?"
        description="Its name doesn’t say, and all three look the same inside."
        options={LETTERBOXD_OPTIONS}
        value={null}
        onChange={(letterboxdKind) => sendUpload({ ...lastUpload, letterboxdKind })}
      />
    </YStack>
  );
}
