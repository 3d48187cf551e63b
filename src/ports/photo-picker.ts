export type PhotoSource = 'camera' | 'library';

export type PhotoPick =
  { status: 'picked'; jpeg: Uint8Array } | { status: 'cancelled' | 'permission_denied' };

export interface PhotoPicker {
  canUseCamera: boolean;
  /** The JPEG is upright, about 200 KB, and has no location data. No temporary copy remains. */
  pickPhoto(source: PhotoSource): Promise<PhotoPick>;
}
