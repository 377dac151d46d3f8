export const trafficStop = {
  title: 'Traffic Stop',
  resume: 'Showing your papers',
  choose: 'Which vehicle are you driving?',
  exit: 'Exit',
  exitPrompt: 'Confirm it’s you to leave Traffic Stop Mode',
  banner: 'This is a digital copy. You may be asked for the original.',
  documents: 'Documents',
  empty: {
    title: 'No documents added',
    message: 'Show your originals for now. Papers you add later will appear here.',
  },
  blank: 'No details or images were saved for this document.',
  validFrom: 'Valid from',
  validThrough: 'Valid through',
  issued: 'Issued',
  zoom: 'Zoom: %{name}',
  tapToZoom: 'Tap to zoom',
  openPdf: 'Open PDF',
  openNumberedPdf: 'Open PDF %{number}',
  pinning: {
    title: 'Before you hand over your phone',
    guidedAccess:
      'Glovekeep can’t stop someone from leaving the app. Turn on Guided Access in your phone’s Accessibility settings, then triple-click the side or Home button at a stop.',
    appPinning:
      'Glovekeep can’t stop someone from leaving the app. Turn on app pinning in your phone’s Security settings. At a stop, open recent apps, tap Glovekeep’s icon and choose Pin.',
    dismiss: 'Got it',
  },
};
