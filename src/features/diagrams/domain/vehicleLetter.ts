const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** A for the driver's own vehicle (0), then B, C… as on an accident statement. */
export const vehicleLetter = (vehicle: number) => ALPHABET[vehicle] ?? String(vehicle + 1);
