/** Sample data: this driver is made up. */
export const ELEMENTS = {
  DAQ: 'W5550172',
  DCS: 'SPECIMEN',
  DAC: 'ROBIN',
  DAD: 'LEE',
  DBD: '04152024',
  DBB: '02291988',
  DBA: '02282032',
  DAG: '77 QUARRY HILL ROAD',
  DAJ: 'OR',
};

/** As on real cards, the first element is glued to the header, whose offsets are wrong. */
export function licensePayload(elements = ELEMENTS, header = 'ANSI 636029090002DL00419999ZO00070003DL') {
  const lines = Object.entries(elements).map(([code, value]) => code + value);
  return `@\n\x1e\r${header}${lines.join('\n')}\rZOZOADAQ1\r`;
}
