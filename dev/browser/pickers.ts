import {
  PermissionRefusedError,
  type PickedFile,
  type Pickers,
} from '@/services/device/device';

function choose(options: {
  accept?: string;
  multiple: boolean;
}): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    ...options,
  });
  document.body.append(input);
  return new Promise(resolve => {
    input.oncancel = input.onchange = () => {
      resolve(
        Array.from(input.files ?? [], file => ({
          uri: URL.createObjectURL(file),
          name: file.name,
          sizeBytes: file.size,
        })),
      );
      input.remove();
    };
    input.click();
  });
}

export const browserPickers: Pickers = {
  pickFiles: () => choose({ multiple: true }),
  pickPhotos: async (_source, limit) => {
    // `?photos=refused` in the page's address plays a user who refused the permission.
    if (
      new URLSearchParams(window.location.search).get('photos') === 'refused'
    ) {
      throw new PermissionRefusedError();
    }
    return choose({ accept: 'image/*', multiple: limit > 1 });
  },
};
