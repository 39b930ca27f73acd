// Renders the seed's pictures. People are Open Peeps (CC0). Dogs and objects are Noto Emoji (Apache 2.0).
import { createRequire } from 'node:module';
import { createAvatar } from '@dicebear/core';
import * as openPeeps from '@dicebear/open-peeps';
import { savePhoto } from '@maplehound/server/photos/photos';
import sharp from 'sharp';

const { icons } = createRequire(import.meta.url)('@iconify-json/noto/icons.json');

const SKIN_COLOURS = ['ffdbb4', 'edb98a', 'd08b5b', 'ae5d29', '8a5a3c'];
const BACKGROUND_COLOURS = ['f6dcc1', 'f3d4d0', 'd5e8d4', 'd3e3f3', 'efe7bd', 'e3dbf0'];
const CLOTHING_COLOURS = ['8fa7df', '78e185', 'ffcf77', 'e279c7', 'e78276', '9ddadb', 'fdea6b'];
// Each is [base, patch, ear].
const COAT_COLOURS = [
  ['#ffd2b1', '#d27856', '#865b52'],
  ['#f0c27f', '#dda657', '#b27a35'],
  ['#f4f1ec', '#8d8d94', '#4d4d55'],
  ['#c08a62', '#94613f', '#5e3d2a'],
  ['#d5d7dc', '#a6a9b3', '#70737e'],
];
// Each is [wall, roof].
const HOUSE_COLOURS = [
  ['#fff3e1', '#ed6c31'],
  ['#dcebf5', '#5d7687'],
  ['#fbe9b7', '#a9543a'],
  ['#e4efd9', '#6f7d55'],
  ['#f6dcd5', '#7c5a50'],
];
const SKY_COLOURS = ['#d9eaf4', '#fbe8d3', '#d6eeee'];
const WALL_COLOURS = ['#d5e3f0', '#f4e4cf', '#dde9d6', '#efdcdc'];

export const pickCyclic = (items, index) => items[index % items.length];

/** Draws the Noto icon `name`. `colourMap` maps its original colours to replacements. */
function drawIcon(name, x, y, size, colourMap = {}) {
  const body = icons[name].body.replace(
    /#[0-9a-f]{6}/gi,
    (colour) => colourMap[colour.toLowerCase()] ?? colour,
  );
  return `<svg x="${x}" y="${y}" width="${size}" height="${size}" viewBox="0 0 128 128">${body}</svg>`;
}

function getCoatColourMap(variant) {
  const [base, patch, ear] = pickCyclic(COAT_COLOURS, variant);
  return { '#ffd2b1': base, '#ffeac8': base, '#d27856': patch, '#865b52': ear, '#865b51': ear };
}

const drawDog = (variant, x, y, size) =>
  drawIcon(variant % 4 === 2 ? 'poodle' : 'dog', x, y, size, getCoatColourMap(variant));

const wrapSvg = (width, height, shapes) =>
  `<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink" width="${width}" height="${height}">${shapes.join('')}</svg>`;

const drawLandscape = (variant) => `
  <rect width="960" height="540" fill="${pickCyclic(SKY_COLOURS, variant)}"/>
  <circle cx="${pickCyclic([800, 130, 690], variant)}" cy="110" r="52" fill="#ffe09a"/>
  <path d="M0 370Q240 310 480 360T960 350V540H0Z" fill="#b4d59b"/>`;

export function drawExterior(variant, homeType) {
  const [wall, roof] = pickCyclic(HOUSE_COLOURS, variant);
  return wrapSvg(960, 540, [
    drawLandscape(variant),
    drawIcon('evergreen-tree', 20, 165, 240),
    drawIcon('deciduous-tree', 700, 135, 260),
    drawIcon(homeType === 'apartment' ? 'office-building' : 'house', 290, 95, 330, {
      '#fff3e1': wall,
      '#ed6c31': roof,
    }),
    drawIcon(pickCyclic(['tulip', 'sunflower'], variant), 215, 365, 70),
    drawDog(variant, 590, 280, 180),
  ]);
}

export const drawLivingRoom = (variant) =>
  wrapSvg(960, 540, [
    `<rect width="960" height="540" fill="${pickCyclic(WALL_COLOURS, variant)}"/><rect y="340" width="960" height="200" fill="#d9b88f"/>`,
    '<rect y="330" width="960" height="14" fill="#fff"/><ellipse cx="520" cy="430" rx="260" ry="38" fill="#f6efe3"/>',
    drawIcon('window', 640, 95, 190),
    drawIcon('framed-picture', 460, 115, 110),
    drawIcon('couch-and-lamp', 70, 85, 330),
    drawIcon('potted-plant', 790, 245, 150),
    drawDog(variant, 440, 250, 200),
    drawIcon(pickCyclic(['bone', 'teddy-bear'], variant), 660, 385, 60),
  ]);

export const drawPark = (variant) =>
  wrapSvg(960, 540, [
    drawLandscape(variant + 1),
    '<ellipse cx="790" cy="440" rx="150" ry="36" fill="#b9dcef"/>',
    drawIcon('deciduous-tree', 10, 110, 290),
    drawIcon('evergreen-tree', 640, 175, 210),
    drawIcon('evergreen-tree', 760, 130, 250),
    drawIcon('flying-disc', 265, 140, 90),
    drawDog(variant, 350, 185, 275),
  ]);

export const drawDogPortrait = (variant) =>
  wrapSvg(400, 400, [
    '<rect width="400" height="400" fill="#fef0da"/>',
    drawIcon('dog-face', 60, 60, 280, getCoatColourMap(variant)),
  ]);

export const drawPortrait = ({ head, skinIndex, hasBeard }, variant) =>
  createAvatar(openPeeps, {
    size: 400,
    head: [head],
    face: [pickCyclic(['smile', 'smile', 'calm'], variant)],
    skinColor: [SKIN_COLOURS[skinIndex]],
    backgroundColor: [pickCyclic(BACKGROUND_COLOURS, variant)],
    clothingColor: [pickCyclic(CLOTHING_COLOURS, variant)],
    facialHair: ['full'],
    facialHairProbability: hasBeard ? 100 : 0,
    accessoriesProbability: 0,
    maskProbability: 0,
    seed: String(variant),
  }).toString();

/** Rasterises `svg` and stores it as an upload by `uploaderId`. Resolves to the photo's id. */
export const saveSvgPhoto = async (ctx, uploaderId, svg) =>
  savePhoto(ctx, uploaderId, await sharp(Buffer.from(svg)).png({ compressionLevel: 0 }).toBuffer());
