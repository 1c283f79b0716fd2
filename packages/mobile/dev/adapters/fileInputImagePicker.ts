// An image picker stand-in that opens the browser's file dialog.
import type { ImagePickerAdapter, PickedImage } from '../../src/adapters';

function describeFile(file: File): PickedImage {
  return {
    uri: URL.createObjectURL(file),
    fileName: file.name,
    sizeBytes: file.size,
    formDataPart: file,
  };
}

export const fileInputImagePicker: ImagePickerAdapter = {
  pickImage: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/*';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? describeFile(file) : null);
      };
      input.click();
    }),
};
