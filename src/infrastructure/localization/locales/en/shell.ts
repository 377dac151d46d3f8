export const shell = {
  tabs: {
    vault: 'Vault',
    maintenance: 'Maintenance',
    accidents: 'Accidents',
    settings: 'Settings',
  },
  quickActions: {
    title: 'What do you need?',
    trafficStop: 'Traffic Stop',
    trafficStopHint: 'Show your papers, read-only',
    report: 'Report an accident',
    reportHint: 'Five guided steps',
    documentHint: 'Camera, gallery or file',
    vehicleHint: 'For its registration and insurance',
    mileage: 'Log mileage',
    mileageHint: 'Today’s odometer reading',
    lastMileage: 'Last reading %{distance}',
    needsVehicle: 'Starts with adding a vehicle',
  },
  discard: {
    title: 'Discard your changes?',
    message: 'What you entered here hasn’t been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
};
