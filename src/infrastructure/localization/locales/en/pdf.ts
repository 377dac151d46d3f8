export const pdf = {
  title: 'PDF preview',
  status: {
    printing: 'Making the PDF…',
    ready: 'The PDF is ready',
    failed: 'The PDF couldn’t be made',
  },
  printFailed: 'Everything you entered is safe. Please try again.',
  tookTooLong: 'It took too long. Everything you entered is safe. Please try again.',
  viewFailed: 'The PDF is ready, but it can’t be shown here. You can still share it.',
  size: '%{size} · You choose who gets it',
  share: 'Share',
  shareFailed: 'Sharing didn’t open. Please try again.',
  damagedPhoto: 'This photo is damaged and can’t be shown.',
};
