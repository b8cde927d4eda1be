export function createServicesFakes() {
  return {
    photoPicker: {
      takePhoto: jest.fn(async () => ['file:///cache/camera.jpg']),
      pickFromLibrary: jest.fn(async () => ['file:///cache/library.jpg']),
    },
  };
}
