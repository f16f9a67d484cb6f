export const photos = {
  photos: 'Photos',
  take: 'Take photo',
  choose: 'Gallery',
  numbered: 'Photo %{number}',
  previous: 'Previous photo',
  next: 'Next photo',
  pending: 'upload pending',
  failed: 'upload failed',
  full: 'There is no room for more photos here.',
  cameraDenied:
    'The camera is not allowed. Choose from the gallery, or allow it in the phone’s settings.',
  remove: 'Remove photo',
  removeQuestion: 'Remove this photo?',
  missing: {
    title: 'Not on this phone yet',
    message: 'It needs a connection, and the phone that took it must have uploaded it.',
  },
}
