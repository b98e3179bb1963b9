import {
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';

export type PhotoSource = 'camera' | 'library';

export interface PickedPhoto {
  /** A temporary file, which the phone may delete at any time. */
  uri: string;
  byteCount: number;
}

export interface PhotosService {
  /** Null if the person cancels. Ask for the camera permission first. */
  pick(source: PhotoSource): Promise<PickedPhoto | null>;
  /** A picked photo as the body of a request, or null if its file is gone. */
  read(uri: string): Promise<Blob | ArrayBuffer | null>;
}

// Resizing needs both limits, and a quality below 1 has iOS turn HEIC into JPEG.
const OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 2048,
  maxHeight: 2048,
  quality: 0.8,
};

export const phonePhotos: PhotosService = {
  pick: async source => {
    const launch = source === 'camera' ? launchCamera : launchImageLibrary;
    const { assets, errorCode } = await launch(OPTIONS);
    if (errorCode) {
      throw new Error(`The photo picker failed: ${errorCode}`);
    }

    const photo = assets?.[0];
    return photo?.uri
      ? { uri: photo.uri, byteCount: photo.fileSize ?? 0 }
      : null;
  },
  read: uri =>
    fetch(uri).then(
      file => file.blob(),
      () => null,
    ),
};
