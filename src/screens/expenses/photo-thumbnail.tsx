import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { usePhotoUri } from '../../state/photos';
import { IconButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { ImageIcon, TrashIcon } from '../../ui/icons';
import { RADIUS, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useAppNavigation } from '../routes';

const THUMBNAIL_SIZE = 80;

interface PhotoThumbnailProps {
  fileName: string;
  /** Counted from 1. It distinguishes the accessible names. */
  photoNumber: number;
  onRemove: () => void;
}

export function PhotoThumbnail({
  fileName,
  photoNumber,
  onRemove,
}: PhotoThumbnailProps): ReactNode {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const uri = usePhotoUri(fileName);

  return (
    <View style={[styles.frame, { backgroundColor: colors.card, borderColor: colors.line }]}>
      <Touchable
        aria-label={`View photo ${photoNumber}`}
        onPress={() => navigation.navigate('PhotoViewer', { fileName })}
        style={styles.thumbnail}
      >
        {/* Visible while the image loads, and when its file is missing. */}
        <Icon icon={ImageIcon} tone="muted" />
        {uri ? <Image source={{ uri }} resizeMethod="resize" style={styles.image} /> : null}
      </Touchable>
      <IconButton
        label={`Remove photo ${photoNumber}`}
        icon={TrashIcon}
        tone="muted"
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', borderRadius: RADIUS.md, borderWidth: 1, overflow: 'hidden' },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, alignItems: 'center' },
  image: { position: 'absolute', width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
});
