import sharp from 'sharp';
import type { NamedFile } from '../caller';

const RUST = `
  <path d="M452 520q10 150-6 330h34q-16-190-10-330zM640 700q8 120-4 262h40q-22-140-20-262z" fill="#8a4a1c" opacity=".5"/>
  <path d="M420 930q90 50 180 14t180 6v70H420z" fill="#7a3f16" opacity=".8"/>
  <ellipse cx="690" cy="1100" rx="270" ry="42" fill="#3d3a33" opacity=".55"/>`;

const heaterInGarage = (tank: string, pipe: string, wear = '') => `
  <defs>
    <linearGradient id="round"><stop stop-opacity=".35"/><stop offset=".35" stop-opacity="0"/><stop offset="1" stop-opacity=".45"/></linearGradient>
    <radialGradient id="dusk" r=".75"><stop offset=".5" stop-opacity="0"/><stop offset="1" stop-opacity=".45"/></radialGradient>
    <pattern id="blocks" width="240" height="240" patternUnits="userSpaceOnUse">
      <rect width="240" height="240" fill="#a9a69d"/><path d="M0 0h240M0 120h240M60 0v120M180 120v120" stroke="#8d8a82" stroke-width="7"/>
    </pattern>
  </defs>
  <rect width="1200" height="1200" fill="url(#blocks)"/><rect y="980" width="1200" height="220" fill="#6f6d68"/>
  <ellipse cx="620" cy="1040" rx="240" ry="40" opacity=".35"/>
  <path d="M490 330V150H0M710 330V200h490" fill="none" stroke="${pipe}" stroke-width="24" stroke-linejoin="round"/>
  <path d="M570 0h60v260l34 60H536l34-60z" fill="#c3c7cb"/><rect x="840" y="168" width="110" height="18" rx="9" fill="#c62828"/>
  <path d="M770 440h50v520" fill="none" stroke="${pipe}" stroke-width="18" stroke-linejoin="round"/>
  <rect x="420" y="310" width="360" height="730" rx="44" fill="${tank}"/>${wear}
  <rect x="525" y="450" width="130" height="170" fill="#f2cf3a"/><path d="M542 482h96M542 520h70M542 550h96M542 580h54" stroke="#333" stroke-width="10"/>
  <rect x="420" y="310" width="360" height="730" rx="44" fill="url(#round)"/>
  <path d="M560 860H330V560H0" fill="none" stroke="#2c2c2c" stroke-width="18" stroke-linejoin="round"/>
  <rect x="545" y="815" width="105" height="90" rx="12" fill="#30343a"/><circle cx="598" cy="860" r="26" fill="#c62828"/>
  <rect width="1200" height="1200" fill="url(#dusk)"/>`;

async function photoOf(name: string, scene: string, view = '0 0 1200 1200'): Promise<NamedFile> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="900" viewBox="${view}">${scene}</svg>`;
  return { name, bytes: await sharp(Buffer.from(svg)).jpeg().toBuffer() };
}

/** Drawn pictures of the water heater swap: before, the leak, and after. */
export function waterHeaterPhotos(): Promise<NamedFile[]> {
  const old = heaterInGarage('#d9cfb4', '#5f7a68', RUST);
  return Promise.all([
    photoOf('Old heater.jpg', old),
    photoOf('Leak at the base.jpg', old, '370 670 520 520'),
    photoOf('New heater.jpg', heaterInGarage('#eef1f4', '#c47a45')),
  ]);
}
