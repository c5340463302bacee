export const mediaErrors = {
  image_unreadable: 'That photo couldn’t be opened. Try another one.',
  image_too_large: 'That photo is too large. Choose a smaller one.',
  image_unavailable: 'A photo is no longer available. Remove it and add it again.',
};

export default {
  addPhoto: 'Add a photo',
  source: {
    library: 'Choose from library',
    camera: 'Take a photo',
  },
  cameraDenied: 'Camera access is off. You can still choose from your library.',
};
