// Picks one image with the system's photo picker, which needs no permission.
import { launchImageLibrary } from 'react-native-image-picker';

import type { ImagePickerAdapter } from '../types';

export const imagePicker: ImagePickerAdapter = {
  async pickImage() {
    const { assets, errorCode, errorMessage } = await launchImageLibrary({
      mediaType: 'photo',
      // Converts HEIC, which the server cannot decode, to JPEG.
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) {
      throw new Error(
        `launchImageLibrary failed with ${errorCode}: ${errorMessage}`
      );
    }
    const {
      uri,
      fileName = 'screenshot',
      type = 'application/octet-stream',
      fileSize = 0,
    } = assets?.[0] ?? {};
    if (!uri) {
      return null;
    }
    return {
      uri,
      fileName,
      sizeBytes: fileSize,
      formDataPart: { uri, name: fileName, type },
    };
  },
};
