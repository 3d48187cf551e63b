import { type ReactNode, useEffect, useState } from 'react';
import { Image } from 'react-native';

import { usePhotoUri } from '../../state/photos';
import { EmptyState } from '../../ui/empty-state';
import { HeaderButtons, HeaderTextButton } from '../../ui/header-buttons';
import { ImageIcon } from '../../ui/icons';
import { ScreenFrame } from '../../ui/screen-frame';
import { ZoomableImage } from '../../ui/zoom/zoomable-image';
import type { Size } from '../../ui/zoom/zoom-geometry';
import type { ScreenProps } from '../routes';

export function PhotoViewerScreen({ route, navigation }: ScreenProps<'PhotoViewer'>): ReactNode {
  const uri = usePhotoUri(route.params.fileName);
  const pixelSize = useImageSize(uri);

  return (
    <ScreenFrame hidesSuccessToast>
      <HeaderButtons side="left">
        <HeaderTextButton label="Close" onPress={navigation.goBack} />
      </HeaderButtons>
      {uri && pixelSize ? <ZoomableImage uri={uri} pixelSize={pixelSize} label="Receipt" /> : null}
      {(uri === null || pixelSize === null) && (
        <EmptyState
          icon={ImageIcon}
          title="This photo is not on this phone"
          message="Import a backup that has it, or remove it from the expense and add it again."
        />
      )}
    </ScreenFrame>
  );
}

/** Undefined while the image loads, and null when it cannot. */
function useImageSize(uri: string | null | undefined): Size | null | undefined {
  const [size, setSize] = useState<Size | null>();
  useEffect(() => {
    if (!uri) return;
    Image.getSize(
      uri,
      (width, height) => setSize({ width, height }),
      () => setSize(null),
    );
  }, [uri]);
  return size;
}
