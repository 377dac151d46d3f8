// Where services have separate numbers, this is the ambulance's.
const REGIONS_BY_NUMBER: [number: string, regions: string][] = [
  ['911', 'US CA MX PR GU VI AS MP BM KY BZ CR DO EC HN PA PY SV UY VE AR PH JO SA'],
  ['999', 'GB GG JE IM HK MO MY BD KE QA BH'],
  ['000', 'AU'],
  ['111', 'NZ'],
  ['119', 'JP KR TW'],
  ['120', 'CN'],
  ['123', 'CO EG'],
  ['131', 'CL'],
  ['192', 'BR'],
  ['101', 'IL'],
  ['106', 'PE'],
  ['115', 'VN'],
  ['995', 'SG'],
  ['998', 'AE'],
  ['1669', 'TH'],
];

/** Elsewhere 112, which mobile phones treat as an emergency number on any GSM network. */
export function emergencyNumber(region: string | null): string {
  return REGIONS_BY_NUMBER.find(([, regions]) => regions.split(' ').includes(region ?? ''))?.[0] ?? '112';
}
