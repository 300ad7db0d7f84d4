// Renders the icons and splash images in assets/ from the SVG files in assets/source/.
import { readFileSync, writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

const ASSETS_DIRECTORY = new URL('../assets/', import.meta.url);
const CANVAS_SIZE = 1024;
// Android masks adaptive icons and splash images to a circle; the mark fits it at this scale.
const SAFE_ZONE_SCALE = 0.66;

const IMAGES = [
  { name: 'icon', source: 'mark', scale: 1, background: '#251D17' },
  { name: 'adaptive-icon', source: 'mark', scale: SAFE_ZONE_SCALE },
  { name: 'adaptive-icon-monochrome', source: 'mark-monochrome', scale: SAFE_ZONE_SCALE },
  { name: 'notification-icon', source: 'mark-monochrome', scale: 1.24, width: 96 },
  { name: 'splash-light', source: 'mark', scale: 0.8, style: '.frame { fill: #7C4A12 }' },
  { name: 'splash-dark', source: 'mark', scale: 0.8 },
];

for (const { name, source, scale, background, width = CANVAS_SIZE, style = '' } of IMAGES) {
  const mark = readFileSync(new URL(`source/${source}.svg`, ASSETS_DIRECTORY), 'utf8');
  const center = CANVAS_SIZE / 2;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">
      <style>${style}</style>
      <g transform="translate(${center} ${center}) scale(${scale}) translate(-${center} -${center})">
        ${mark}
      </g>
    </svg>`;
  const image = new Resvg(svg, { background, fitTo: { mode: 'width', value: width } }).render();
  writeFileSync(new URL(`${name}.png`, ASSETS_DIRECTORY), image.asPng());
}
