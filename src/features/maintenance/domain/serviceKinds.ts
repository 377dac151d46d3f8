/** The common services, each with what it is called in the app's languages, written as `fold` gives it. */
const NAMES = {
  oil: `oil, oil change, oil changed, change oil, changed oil, engine oil, motor oil, oil service, olwechsel, oelwechsel,
    motorol, cambio de aceite, aceite, yag degisimi, motor yagi`,
  tireRotation: `tire rotation, tyre rotation, rotate tires, rotated tires, radertausch, rotacion de llantas,
    rotacion de neumaticos, lastik rotasyonu`,
  brakes: 'brakes, brake service, bremsen, frenos, frenler, fren bakimi',
  inspection: 'inspection, inspektion, revision, inspeccion, periyodik bakim',
  tires: `new tires, new tyres, tires, tyres, neue reifen, reifen, llantas nuevas, llantas, neumaticos nuevos, neumaticos,
    yeni lastikler, lastikler`,
  battery: 'battery, new battery, batterie, bateria, aku',
  airFilter: 'air filter, engine air filter, luftfilter, filtro de aire, hava filtresi',
  wipers: 'wiper blades, wipers, wischerblatter, scheibenwischer, limpiaparabrisas, silecekler, silecek',
  cabinFilter: `cabin filter, cabin air filter, pollen filter, innenraumfilter, pollenfilter, filtro de cabina,
    polen filtresi`,
  alignment: 'wheel alignment, alignment, achsvermessung, alineacion, rot ayari',
  brakeFluid: 'brake fluid, bremsflussigkeit, liquido de frenos, fren hidroligi',
  coolant: 'coolant, antifreeze, kuhlmittel, refrigerante, anticongelante, antifriz',
  sparkPlugs: 'spark plugs, zundkerzen, bujias, bujiler, buji',
  transmission: 'transmission fluid, getriebeol, aceite de transmision, sanziman yagi',
  timingBelt: 'timing belt, zahnriemen, correa de distribucion, triger kayisi',
};

export type ServiceKind = keyof typeof NAMES;

export const SERVICE_KINDS = Object.keys(NAMES) as ServiceKind[];

const KIND_BY_NAME = new Map(
  SERVICE_KINDS.flatMap((kind) => NAMES[kind].split(/,\s+/).map((name) => [name, kind] as const)),
);

/** Without case, accents or stray spacing. */
export const fold = (text: string): string =>
  text
    .toUpperCase()
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\s_.!|-]+/g, ' ')
    .trim();

/**
 * The jobs that a service type names, the same in any case or language.
 * "Ölwechsel" gives `oil`, and "Oil change, wax" gives `oil` and `wax`.
 */
export function jobsOf(serviceType: string): string[] {
  const names = fold(serviceType)
    .split(/[,;+&]| (?:and|und|y|ve|\/) /)
    .map((name) => name.trim())
    .filter(Boolean);
  return names.length === 0 ? [serviceType] : [...new Set(names.map((name) => KIND_BY_NAME.get(name) ?? name))];
}

/** The kind that a text mentions, such as brakes in "Front brakes". Good for an icon, too loose for a schedule. */
export function kindMentionedIn(serviceType: string): ServiceKind | undefined {
  const words = ` ${fold(serviceType).replace(/[,;+&/]/g, ' ')} `;
  const mentioned = [...KIND_BY_NAME.keys()].filter((name) => words.includes(` ${name} `));
  const [first = ''] = mentioned.sort(
    (a, b) => words.indexOf(` ${a} `) - words.indexOf(` ${b} `) || b.length - a.length,
  );
  return KIND_BY_NAME.get(first);
}
