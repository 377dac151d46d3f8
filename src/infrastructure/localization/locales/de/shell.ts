import type { Strings } from '../../keys';

export const shell: Strings['shell'] = {
  tabs: {
    vault: 'Tresor',
    maintenance: 'Wartung',
    accidents: 'Unfälle',
    settings: 'Einstellungen',
  },
  quickActions: {
    title: 'Was brauchst du?',
    trafficStop: 'Kontrolle',
    trafficStopHint: 'Papiere zeigen, nur zum Ansehen',
    report: 'Unfall aufnehmen',
    reportHint: 'In fünf Schritten',
    documentHint: 'Kamera, Galerie oder Datei',
    vehicleHint: 'Für Zulassung und Versicherung',
    mileage: 'Tachostand eintragen',
    mileageHint: 'Der heutige Stand',
    lastMileage: 'Zuletzt %{distance}',
    needsVehicle: 'Zuerst ein Fahrzeug hinzufügen',
  },
  discard: {
    title: 'Änderungen verwerfen?',
    message: 'Deine Eingaben sind noch nicht gespeichert.',
    confirm: 'Verwerfen',
    cancel: 'Weiter bearbeiten',
  },
};
