import type { PickedFile, Pickers } from '@/core/interfaces/Capture';

const IMAGES = 'image/*,.heic';

export function toPickedFile(file: File): PickedFile {
  return { uri: URL.createObjectURL(file), name: file.name, sizeBytes: file.size, takenOn: null };
}

function choose(options: { accept: string; multiple: boolean }): Promise<PickedFile[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), options, {
      type: 'file',
      hidden: true,
    });
    const finish = (): void => {
      resolve(Array.from(input.files ?? [], toPickedFile));
      input.remove();
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    document.body.append(input);
    input.click();
  });
}

/** Every picker, the camera too, is the browser's file chooser. */
export const fileInputPickers: Pickers = {
  async takePhoto() {
    const [file] = await choose({ accept: IMAGES, multiple: false });
    return file ? { status: 'taken', file: { ...file, name: null } } : { status: 'cancelled' };
  },
  pickPhotos: (limit) => choose({ accept: IMAGES, multiple: limit > 1 }),
  pickDocuments: () => choose({ accept: `${IMAGES},application/pdf`, multiple: true }),
  async pickAnyFile() {
    const [file] = await choose({ accept: '', multiple: false });
    return file ?? null;
  },
};
