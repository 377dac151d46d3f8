export const problems = {
  unexpected: 'That didn’t work. Nothing was lost. Please try again.',
  storageFull:
    'The phone’s storage is full, so this wasn’t saved. What you saved before is safe. Free some space and try again.',
  storageFailed:
    'The phone couldn’t read or write its storage. It may be full. What you saved before is safe. Please try again.',
  locked: 'Glovekeep locked before this was done. Nothing was changed. Please try again.',
  notFound: 'This is no longer in your vault.',
  notAnImage: 'That file isn’t a picture Glovekeep can read. Choose a photo, such as a JPEG or PNG.',
  imageTooLarge: 'That picture is too large. The limit is %{megabytes} MB and %{megapixels} megapixels.',
  cameraDenied:
    'Glovekeep isn’t allowed to use the camera. Choose from the gallery, or allow the camera in your phone’s settings.',
  cameraFailed: 'The camera didn’t work. Try again, or choose from the gallery.',
};
