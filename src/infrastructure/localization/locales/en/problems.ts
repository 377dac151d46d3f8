export const problems = {
  unexpected: 'That didn’t work. Nothing was lost. Please try again.',
  storageFull:
    'The phone’s storage is full, so this wasn’t saved. What you saved before is safe. Free some space and try again.',
  storageFailed:
    'The phone couldn’t read or write its storage. It may be full. What you saved before is safe. Please try again.',
  locked: 'Glovekeep locked before this was done. Nothing was changed. Please try again.',
  notFound: 'This is no longer in your vault.',
};
