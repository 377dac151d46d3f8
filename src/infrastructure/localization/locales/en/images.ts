export const images = {
  damaged: 'This image is damaged and can’t be shown.',
};
