export const scanning = {
  check: 'Check the details',
  use: 'Use these details',
  again: 'Scan again',
  absent: 'Not found',
  torchOn: 'Turn the light on',
  torchOff: 'Turn the light off',
  typeInstead: 'Type it instead',
  camera: {
    denied: {
      title: 'The camera is turned off',
      message: 'To scan, allow Glovekeep to use the camera in your phone’s settings.',
    },
    failed: {
      title: 'The camera didn’t start',
      message: 'Another app may be using it. What you entered is still there.',
    },
  },
  license: {
    title: 'Scan barcode',
    aim: 'Fit the wide barcode on the back of a US or Canadian license in the frame.',
    otherCode: 'That isn’t the barcode of a US or Canadian driver’s license.',
    privacy: 'Only these details are used. The rest of the barcode isn’t kept.',
    name: 'Name',
    number: 'License number',
    issuer: 'Issued by',
    issuedOn: 'Issued',
    expiresOn: 'Expires',
  },
  vin: {
    label: 'VIN',
    title: 'Scan the door label',
    aim: 'Open the driver’s door and fit the barcode on its label in the frame.',
    otherCode: 'That barcode holds no VIN. Try the one beside the 17 characters.',
    where: 'On the driver’s door label and your registration.',
    shape: 'A VIN has 17 letters and digits, and no I, O or Q.',
    checkDigit:
      'The check digit doesn’t match, so look for a typo. For a European vehicle that’s normal, and you can still save.',
    make: 'Make',
    year: 'Year',
    suggestion: 'This number suggests: %{vehicle}',
    fillIn: 'Fill that in',
  },
};
