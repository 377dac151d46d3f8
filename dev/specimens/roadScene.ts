const PAINTS = ['#8b97a6', '#2f6fb0', '#b23a35', '#3d7a5a'];

const wheel = (x: number) =>
  `<circle cx="${x}" cy="660" r="72" fill="#17191d"/><circle cx="${x}" cy="660" r="38" fill="#c3c8cf"/>
   <circle cx="${x}" cy="660" r="10" fill="#5b626b"/>`;

const tree = (x: number, size: number) =>
  `<rect x="${x - 8}" y="380" width="16" height="110" fill="#5c4632"/><circle cx="${x}" cy="340" r="${size}" fill="#4f8055"/>`;

/** An SVG of a dented car at the roadside. Each variant has another paint, and every second one faces left. */
export function roadScene(variant: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" font-family="Arial, Helvetica, sans-serif">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#93b7d9"/><stop offset="1" stop-color="#e8eef2"/></linearGradient>
    <rect width="1200" height="500" fill="url(#sky)"/>
    <g transform="${variant % 2 ? 'translate(1200) scale(-1 1)' : ''}">
      <path d="M0 440Q260 330 560 420T1200 390V520H0Z" fill="#93b08a"/>
      ${tree(110, 80)}${tree(240, 58)}${tree(1080, 86)}
      <rect y="490" width="1200" height="30" fill="#c4c4bd"/><rect y="520" width="1200" height="380" fill="#53575e"/>
      <path d="M0 820H1200" stroke="#e9e3c8" stroke-width="12" stroke-dasharray="130 90"/>
      <ellipse cx="600" cy="728" rx="430" ry="22" opacity=".35"/>
      <path d="M200 660l14-48-20-26 26-40 70-136q12-22 44-22h330q30 0 50 22l96 100 140 26q50 12 50 60v64Z" fill="${PAINTS[variant % PAINTS.length]}"/>
      <path d="M280 512l48-98h130v98Zm196 0v-98h190q14 0 24 10l84 88Z" fill="#24323f"/>
      <path d="M467 520v130M740 520v80M490 548h44" stroke="#000" stroke-opacity=".3" stroke-width="5"/>
      <path d="M222 552l46 22-30 20 52 4-44 34M262 560l52-8" fill="none" stroke="#f1f1f1" stroke-width="5"/>
      <path d="M950 556l44 14 4 24h-48Z" fill="#fff3c4"/>
      ${wheel(360)}${wheel(840)}
      <path d="M130 742l26-10 6 16Zm52 24 20-6v14Zm-86 8 16-10 8 14Z" fill="#e0453a"/>
    </g>
    <text x="600" y="170" text-anchor="middle" font-size="96" font-weight="bold" letter-spacing="18" fill="#fff" opacity=".75">SPECIMEN</text>
  </svg>`;
}
