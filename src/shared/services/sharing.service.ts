import { Buffer } from 'buffer';
import Share from 'react-native-share';

export interface TextFile {
  /** With its extension. */
  name: string;
  mimeType: string;
  text: string;
}

export interface SharingService {
  /** Opens the phone's share sheet. Closing it without a choice is not a failure. */
  shareFile(file: TextFile): Promise<void>;
}

export const phoneSharing: SharingService = {
  shareFile: async ({ name, mimeType, text }) => {
    await Share.open({
      // With `url` and `filename`, Android would add an extension and iOS would not.
      urls: [`data:${mimeType};base64,${Buffer.from(text).toString('base64')}`],
      filenames: [name],
      type: mimeType,
      // Otherwise Android writes the file to external storage.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
