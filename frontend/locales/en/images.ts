export const images = {
  add: 'Add a photo',
  change: 'Change photo',
  remove: 'Remove photo',
  preview: 'Your photo',
  uploading: 'Adding your photo…',
  sources: { camera: 'Take a photo', library: 'Choose from your photos' },
  denied: {
    camera: 'To take a photo, allow camera access in your phone’s settings.',
    library: 'To choose a photo, allow photo access in your phone’s settings.',
  },
  errors: {
    invalid_image: 'We couldn’t read that photo. Try another one.',
    image_not_found: 'That photo is no longer available. Add it again.',
  },
};
