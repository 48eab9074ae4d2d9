export interface SamplePicture {
  width: number;
  height: number;
  /** An SVG data URL. */
  url: string;
}

const SCALE = 4;

function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

function drawPicture(
  width: number,
  height: number,
  skyColors: string[],
  shapes: string,
): SamplePicture {
  const stops = skyColors.map(
    (color, index) =>
      `<stop offset="${(0.7 * index) / (skyColors.length - 1)}" stop-color="${color}"/>`,
  );
  const size = { width: width * SCALE, height: height * SCALE };
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}"
    width="${size.width}" height="${size.height}">
    <linearGradient id="sky" x2="0" y2="1">${stops.join('')}</linearGradient>
    <rect width="${width}" height="${height}" fill="url(#sky)"/>${shapes}</svg>`;
  return { ...size, url: `data:image/svg+xml,${encodeURIComponent(svg)}` };
}

function drawGlow(x: number, y: number, radius: number, color: string): string {
  return `<radialGradient id="glow"><stop stop-color="${color}" stop-opacity=".8"/>
    <stop offset="1" stop-color="${color}" stop-opacity="0"/></radialGradient>
    <circle cx="${x}" cy="${y}" r="${radius * 3.5}" fill="url(#glow)"/>
    <circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`;
}

/** Ridges from far to near, each `gap` lower than the one before. */
function drawRidges(top: number, gap: number, roughness: number, colors: string[]): string {
  return repeatShape(colors.length, (layer) => {
    const outline = repeatShape(101, (step) => {
      const phase = step / 9 + layer * 2.3;
      const relief =
        Math.sin(phase) * 14 + (Math.sin(phase * 2.7) * 6 + Math.sin(phase * 7.1) * 2) * roughness;
      return `L${step * 4} ${top + layer * gap + relief}`;
    });
    return `<path d="M0 400${outline}V400Z" fill="${colors[layer]}"/>`;
  });
}

function drawPines(count: number, groundY: number, color: string): string {
  return repeatShape(count, (index) => {
    const transform = `translate(${index * 23} ${groundY}) scale(${0.7 + ((index * 7) % 5) / 7})`;
    return `<path transform="${transform}" fill="${color}"
      d="M0-52 8-34H4L13-17H7L17 0H-17L-7-17H-13L-4-34H-8Z"/>`;
  });
}

function drawBalloon(x: number, y: number, scale: number, color: string): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">
    <path d="M-7 44C-52 6-36-38 0-38S52 6 7 44Z" fill="${color}"/>
    <path d="M-3 44C-22 6-17-38 0-38S22 6 3 44Z" fill="#FFF1D6"/>
    <path d="M-6 44-4 53M6 44 4 53" stroke="#54291C"/>
    <rect x="-5" y="52" width="10" height="8" rx="2" fill="#54291C"/></g>`;
}

const sunset = drawPicture(
  400,
  300,
  ['#56609A', '#F3A384', '#FFDDA0'],
  `${drawGlow(268, 190, 30, '#FFF4D2')}<rect y="204" width="400" height="96" fill="#35587A"/>
  ${repeatShape(7, (index) => `<rect x="${232 + index * 4}" y="${211 + index * 10}" width="${72 - index * 8}" height="3" rx="1.5" fill="#FFDDA0" opacity="${1 - index / 8}"/>`)}
  <path d="M0 150 40 138 96 166 150 172 214 205H0Z" fill="#4A4F7A"/>
  <path d="M0 116 52 150 98 146 170 208 0 246Z" fill="#1B3147"/>`,
);

const mountains = drawPicture(
  300,
  400,
  ['#8FC1C4', '#FBE6C4'],
  drawGlow(206, 116, 22, '#FFFBEA') +
    drawRidges(170, 42, 2, ['#A9C7BC', '#7BA9A2', '#4E8680', '#2C625E', '#17423F']) +
    drawPines(14, 404, '#07211F'),
);

const balloons = drawPicture(
  400,
  300,
  ['#F6B8A2', '#FFEBC8'],
  drawRidges(208, 28, 1, ['#E9A382', '#CD7A5F', '#94493F']) +
    drawBalloon(140, 100, 1.3, '#D9503A') +
    drawBalloon(272, 78, 0.7, '#1E5750') +
    drawBalloon(332, 148, 0.4, '#E19A2E'),
);

const night = drawPicture(
  400,
  300,
  ['#0C1638', '#3D4F8E'],
  repeatShape(
    70,
    (index) =>
      `<circle cx="${(index * index * 37) % 400}" cy="${(index * 53) % 180}" r="${0.5 + (index % 3) / 3}" fill="#FFF6DD"/>`,
  ) +
    drawGlow(290, 70, 18, '#F4F1E2') +
    drawRidges(190, 36, 2, ['#2A3769', '#18224A']) +
    drawPines(19, 304, '#080E24') +
    '<path d="M200 246 244 300H156Z" fill="#FFB25E"/><path d="M200 258 214 300H186Z" fill="#FFEDB8"/>',
);

const sailboat = drawPicture(
  400,
  300,
  ['#6FB7DB', '#E4F4F1'],
  `${drawGlow(86, 70, 20, '#FFFFFF')}<rect y="196" width="400" height="104" fill="#2E8FA8"/>
  <path d="M206 74V204H140Z" fill="#FFFDF6"/><path d="M212 96Q262 150 260 204H212Z" fill="#FF9273"/>
  <path d="M136 210H272L250 230H156Z" fill="#12394A"/>${drawRidges(250, 28, 0, ['#237B97', '#186380'])}`,
);

const dunes = drawPicture(
  400,
  300,
  ['#B56E9B', '#FFC58F'],
  drawGlow(150, 130, 36, '#FFE9BE') +
    drawRidges(160, 36, 0, ['#F0A06B', '#DB7B54', '#B25748', '#743A44']),
);

export const SAMPLE_PICTURES = { sunset, mountains, balloons, night, sailboat, dunes };
