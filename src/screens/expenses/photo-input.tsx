import { type ReactNode, useState } from 'react';
import { Linking } from 'react-native';

import type { PhotoSource } from '../../ports/photo-picker';
import { useCanUseCamera, type useImportPhoto, usePhotoRetainer } from '../../state/photos';
import { Button } from '../../ui/button';
import { FieldFrame } from '../../ui/forms/field-frame';
import { CameraIcon, ImageIcon } from '../../ui/icons';
import { Inline, Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { PhotoThumbnail } from './photo-thumbnail';

const CAMERA_DENIED_MESSAGE =
  "Rent Ledger isn't allowed to use the camera. Allow it in your phone's settings, or choose a photo instead.";

interface PhotoInputProps {
  fileNames: readonly string[];
  onChange: (fileNames: string[]) => void;
  /** Owned by the form, which must not save while a photo is being added. */
  importTask: ReturnType<typeof useImportPhoto>;
}

export function PhotoInput({ fileNames, onChange, importTask }: PhotoInputProps): ReactNode {
  const canUseCamera = useCanUseCamera();
  const retainer = usePhotoRetainer(fileNames);
  const [lastSource, setLastSource] = useState<PhotoSource>();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [error, setError] = useState<string>();
  const { run: importPhoto, isRunning } = importTask;

  async function addPhoto(source: PhotoSource): Promise<void> {
    setLastSource(source);
    const outcome = await importPhoto(source, retainer);
    if (outcome === null) return;

    setError(outcome.ok ? undefined : outcome.message);
    if (!outcome.ok) return;
    setIsCameraDenied(outcome.result.status === 'permission_denied');
    if (outcome.result.status === 'stored') onChange([...fileNames, outcome.result.fileName]);
  }

  function removePhoto(fileName: string): void {
    // A running import appends to the list that it started with.
    if (!isRunning) onChange(fileNames.filter((name) => name !== fileName));
  }

  const renderButton = (source: PhotoSource): ReactNode => (
    <Button
      label={source === 'camera' ? 'Take photo' : 'Choose photo'}
      icon={source === 'camera' ? CameraIcon : ImageIcon}
      variant="outline"
      size="small"
      busy={isRunning && source === lastSource}
      disabled={isRunning}
      onPress={() => void addPhoto(source)}
    />
  );

  return (
    <FieldFrame label="Receipt photos (optional)" error={error}>
      <Stack gap="sm">
        {fileNames.length > 0 && (
          <Inline wrap>
            {fileNames.map((fileName, index) => (
              <PhotoThumbnail
                key={fileName}
                fileName={fileName}
                photoNumber={index + 1}
                onRemove={() => removePhoto(fileName)}
              />
            ))}
          </Inline>
        )}
        <Inline wrap>
          {canUseCamera && renderButton('camera')}
          {renderButton('library')}
        </Inline>
        {isCameraDenied && (
          <Notice
            tone="warning"
            message={CAMERA_DENIED_MESSAGE}
            actions={[{ label: 'Open settings', onPress: () => void Linking.openSettings() }]}
          />
        )}
      </Stack>
    </FieldFrame>
  );
}
